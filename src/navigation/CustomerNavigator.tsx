import { useServices } from '../hooks/useServices';
import ApplicationDetailScreen from '../screens/applications/ApplicationDetailScreen';
import ApplicationFormScreen from '../screens/applications/ApplicationFormScreen';
import ApplicationReviewScreen from '../screens/applications/ApplicationReviewScreen';
import ApplicationSentScreen from '../screens/applications/ApplicationSentScreen';
import CollateralPickerScreen from '../screens/applications/CollateralPickerScreen';
import ScheduleScreen from '../screens/applications/ScheduleScreen';
import CollateralDetailScreen from '../screens/collateral/CollateralDetailScreen';
import CollateralFormScreen from '../screens/collateral/CollateralFormScreen';
import IdDocumentsScreen from '../screens/kyc/IdDocumentsScreen';
import KycFormScreen from '../screens/kyc/KycFormScreen';
import KycStartScreen from '../screens/kyc/KycStartScreen';
import KycStatusScreen from '../screens/kyc/KycStatusScreen';
import ProductDetailScreen from '../screens/products/ProductDetailScreen';
import ProductsScreen from '../screens/products/ProductsScreen';
import ChangePasswordScreen from '../screens/profile/ChangePasswordScreen';
import DataDeletionScreen from '../screens/profile/DataDeletionScreen';
import { selectDraftRoutes } from './restoredRoutes';
import SessionEffects from './SessionEffects';
import StackContainer, { Stack } from './StackContainer';
import TabNavigator from './TabNavigator';

const CustomerNavigator = () => {
  const { routeStore } = useServices().drafts;

  return (
    <>
      <SessionEffects />
      <StackContainer
        initialRoutes={[{ name: 'Tabs' }, ...routeStore.getState().routes]}
        onRoutesChange={routes =>
          routeStore.setState({ routes: selectDraftRoutes(routes) })
        }
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="KycStart" component={KycStartScreen} />
        <Stack.Screen name="KycForm" component={KycFormScreen} />
        <Stack.Screen name="IdDocuments" component={IdDocumentsScreen} />
        <Stack.Screen name="KycStatus" component={KycStatusScreen} />
        <Stack.Screen name="Products" component={ProductsScreen} />
        <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
        <Stack.Screen
          name="ApplicationForm"
          component={ApplicationFormScreen}
        />
        <Stack.Screen
          name="CollateralPicker"
          component={CollateralPickerScreen}
        />
        <Stack.Screen
          name="ApplicationReview"
          component={ApplicationReviewScreen}
        />
        <Stack.Screen
          name="ApplicationSent"
          component={ApplicationSentScreen}
        />
        <Stack.Screen
          name="ApplicationDetail"
          component={ApplicationDetailScreen}
        />
        <Stack.Screen name="Schedule" component={ScheduleScreen} />
        <Stack.Screen name="CollateralForm" component={CollateralFormScreen} />
        <Stack.Screen
          name="CollateralDetail"
          component={CollateralDetailScreen}
        />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
      </StackContainer>
    </>
  );
};

export default CustomerNavigator;
