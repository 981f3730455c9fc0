import type { Account } from '../stores/account';
import type { SavedRoute, StackParamList } from './types';

type RouteName = keyof StackParamList;

const DRAFT_ROUTE_NAMES: string[] = [
  'KycStart',
  'KycForm',
  'IdDocuments',
  'ApplicationForm',
  'CollateralPicker',
  'ApplicationReview',
  'CollateralForm',
] satisfies RouteName[];

/** Returns the screens of a stack that reopen after a restart. */
export function selectDraftRoutes(routes: SavedRoute[]): SavedRoute[] {
  return routes
    .filter(route => DRAFT_ROUTE_NAMES.includes(route.name))
    .map(({ name, params }) => ({ name, params }));
}

/** Reopens a pending code, or Sign in after an expired session. */
export function getGuestRoutes({ challenge, userId }: Account): SavedRoute[] {
  const names: RouteName[] = ['Welcome'];
  if (challenge?.purpose === 'registration') {
    names.push('Register', 'VerifyCode');
  } else if (challenge) {
    names.push('SignIn', 'ForgotPassword', 'ResetPassword');
  } else if (userId) {
    names.push('SignIn');
  }
  return names.map(name => ({ name }));
}
