import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import OverlayHost from '../components/overlays/OverlayHost';
import ToastHost from '../components/overlays/ToastHost';
import { useIsUpdateRequired } from '../hooks/useInstitution';
import { useIsLocked } from '../hooks/useLock';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import LockScreen from '../screens/auth/LockScreen';
import UpdateScreen from '../screens/system/UpdateScreen';
import CustomerNavigator from './CustomerNavigator';
import GuestNavigator from './GuestNavigator';

/** The navigator, which stays mounted under the lock screen and the update prompt. */
const AppShell = () => {
  const { account, lock } = useServices();
  const { colors } = useTheme();
  const isSignedIn = useStore(account, state => state.isSignedIn);
  const userId = useStore(account, state => state.userId);
  const isLocked = useIsLocked();
  const isUpdateRequired = useIsUpdateRequired();
  const isCovered = isLocked || isUpdateRequired;

  const handleTouchCapture = () => {
    lock.recordActivity();
    return false;
  };

  return (
    <View
      onStartShouldSetResponderCapture={handleTouchCapture}
      style={[styles.shell, { backgroundColor: colors.background }]}
    >
      <OverlayHost key={isSignedIn ? userId : 'guest'} isHidden={isCovered}>
        {isSignedIn ? <CustomerNavigator /> : <GuestNavigator />}
        <ToastHost />
      </OverlayHost>
      {isCovered && (
        <OverlayHost>
          {isUpdateRequired ? <UpdateScreen /> : <LockScreen />}
        </OverlayHost>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  shell: { flex: 1, overflow: 'hidden' },
});

export default AppShell;
