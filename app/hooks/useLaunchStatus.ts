import { useEffect, useState } from 'react';

import { useStores } from '@/stores/StoresContext';
import { loadStores } from '@/stores/createStores';

/** Loads the stored records into the stores. */
export function useLaunchStatus() {
  const stores = useStores();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    loadStores(stores).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [stores, status]);

  return { status, retry: () => setStatus('loading') };
}
