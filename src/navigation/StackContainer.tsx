import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useIsMotionReduced } from '../hooks/useAnimation';
import { useTheme } from '../hooks/useTheme';
import HelpScreen from '../screens/profile/HelpScreen';
import LicencesScreen from '../screens/profile/LicencesScreen';
import PrivacyNoticeScreen from '../screens/profile/PrivacyNoticeScreen';
import type { SavedRoute, StackParamList } from './types';

export const Stack = createStackNavigator<StackParamList>();

interface StackContainerProps extends PropsWithChildren {
  initialRoutes: SavedRoute[];
  onRoutesChange?(routes: SavedRoute[]): void;
}

/** A stack of `children` and of the screens that need no account. */
const StackContainer = ({
  initialRoutes,
  onRoutesChange,
  children,
}: StackContainerProps) => {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
      initialState={{ routes: initialRoutes }}
      onStateChange={state => onRoutesChange?.(state?.routes ?? [])}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : undefined,
        }}
      >
        {children}
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});

export default StackContainer;
