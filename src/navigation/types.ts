import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';
import type { ApplicationStatus } from '../services/api/schema';
import type { IdentifierInput } from '../utils/forms/authForms';
import type { LoanTerms } from '../utils/repayment';

export type TabParamList = {
  Home: undefined;
  Loans: { status?: ApplicationStatus } | undefined;
  Collateral: undefined;
  Profile: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  Register: undefined;
  VerifyCode: undefined;
  SignIn: { verifiedIdentifier: string } | undefined;
  ForgotPassword: { identifier: IdentifierInput } | undefined;
  ResetPassword: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  KycStart: undefined;
  KycForm: undefined;
  IdDocuments: undefined;
  KycStatus: undefined;
  Products: undefined;
  ProductDetail: { productId: string };
  /** `productId` is needed only until the draft exists. */
  ApplicationForm: { applicationId: string; productId?: string };
  CollateralPicker: { applicationId: string; addedCollateralId?: string };
  ApplicationReview: { applicationId: string };
  ApplicationSent: { applicationId: string };
  ApplicationDetail: { applicationId: string };
  Schedule: LoanTerms;
  /** With `applicationId`, saving returns to that application's picker. */
  CollateralForm: { collateralId: string; applicationId?: string };
  CollateralDetail: { collateralId: string };
  ChangePassword: undefined;
  DataDeletion: undefined;

  Help: undefined;
  PrivacyNotice: undefined;
  Licences: undefined;
};

export interface SavedRoute {
  name: string;
  params?: object;
}

export type StackNavigation = StackNavigationProp<StackParamList>;

export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    ScreenProps<'Tabs'>
  >;
