import type { ComponentProps } from 'react';

import { Button, showErrorToast } from '@/design-system';
import { useServices } from '@/services/ServicesContext';
import { useEntitlementStore } from '@/stores/StoresContext';

type ManageSubscriptionButtonProps = Pick<ComponentProps<typeof Button>, 'isCompact' | 'style'>;

export function ManageSubscriptionButton(props: ManageSubscriptionButtonProps) {
  const { billing } = useServices();
  const refresh = useEntitlementStore((state) => state.refresh);

  const openManagement = () => {
    // StoreKit sends no transaction update when its sheet turns auto-renewal off.
    billing
      .openManagement()
      .then(refresh)
      .catch(() => showErrorToast("Couldn't open the store. Try your store account's settings."));
  };

  return (
    <Button {...props} label="Manage subscription" variant="secondary" onPress={openManagement} />
  );
}
