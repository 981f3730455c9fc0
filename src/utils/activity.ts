import type { TFunction } from 'i18next';
import { isActivityKey } from '../i18n/keys';
import type { ActivityEventRead } from '../services/api/schema';
import { STATUS_ICONS, type TonedIcon } from '../theme/symbols';

type Activity = Pick<ActivityEventRead, 'kind' | 'status'>;

export function isOfficerActivity({ kind, status }: Activity): boolean {
  const isCustomerKind =
    kind === 'kyc_submitted' ||
    kind === 'app_submitted' ||
    kind === 'collateral_added';
  return !isCustomerKind && status !== 'withdrawn';
}

export function describeActivity(
  t: TFunction,
  { kind, status }: Activity,
): TonedIcon & { title: string } {
  const statusKey = `${kind}_${status}`;
  const title = t(`activity.${isActivityKey(statusKey) ? statusKey : kind}`);
  switch (kind) {
    case 'kyc_submitted':
      return { title, icon: 'card-account-details-outline', tone: 'primary' };
    case 'collateral_added':
      return { title, icon: 'shield-home-outline', tone: 'success' };
    case 'app_note':
      return { title, icon: 'message-text-outline', tone: 'primary' };
    case 'app_terms':
      return { title, icon: 'file-edit-outline', tone: 'warning' };
    default:
      return { title, ...STATUS_ICONS[status] };
  }
}
