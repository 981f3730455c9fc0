import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import Brand from '../../components/Brand';
import Button from '../../components/Button';
import Screen from '../../components/layout/Screen';
import Notice from '../../components/Notice';
import SignOutButton from '../../components/SignOutButton';
import StateView from '../../components/states/StateView';
import { useBackButton } from '../../hooks/useBackButton';
import { useBiometricUnlock } from '../../hooks/useBiometrics';
import PasswordUnlock from './PasswordUnlock';

const LockScreen = () => {
  const { t } = useTranslation();
  const { isOffered, isPrompting, hasFailed, unlockWithBiometrics } =
    useBiometricUnlock();
  const [prefersPassword, setPrefersPassword] = useState(false);
  useBackButton(BackHandler.exitApp);
  // An input of the covered screen may have the focus.
  useEffect(() => Keyboard.dismiss(), []);

  if (!isOffered || prefersPassword) {
    return <PasswordUnlock />;
  }
  return (
    <Screen header={<Brand />}>
      <StateView
        icon="fingerprint"
        title={t('lock.title')}
        message={t('lock.message')}
      />
      {hasFailed && <Notice tone="danger" message={t('biometrics.failed')} />}
      <Button
        icon="fingerprint"
        label={t('lock.useBiometrics')}
        isPending={isPrompting}
        onPress={unlockWithBiometrics}
      />
      <Button
        variant="secondary"
        label={t('lock.usePassword')}
        onPress={() => setPrefersPassword(true)}
      />
      <SignOutButton variant="link" />
    </Screen>
  );
};

export default LockScreen;
