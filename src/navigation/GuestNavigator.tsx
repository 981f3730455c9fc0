import { useServices } from '../hooks/useServices';
import ForgotPasswordScreen from '../screens/auth/ForgotPasswordScreen';
import RegisterScreen from '../screens/auth/RegisterScreen';
import ResetPasswordScreen from '../screens/auth/ResetPasswordScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import VerifyCodeScreen from '../screens/auth/VerifyCodeScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import { getGuestRoutes } from './restoredRoutes';
import StackContainer, { Stack } from './StackContainer';

const GuestNavigator = () => {
  const { account } = useServices();
  return (
    <StackContainer initialRoutes={getGuestRoutes(account.getState())}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </StackContainer>
  );
};

export default GuestNavigator;
