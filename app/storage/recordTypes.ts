import { entitlementSchema } from '@/domain/records/entitlement';
import { settingsSchema } from '@/domain/records/settings';
import { usageSchema } from '@/domain/records/usage';

export const SETTINGS = { kind: 'settings', schema: settingsSchema };
export const USAGE = { kind: 'usage', schema: usageSchema };
export const ENTITLEMENT = { kind: 'entitlement', schema: entitlementSchema };
