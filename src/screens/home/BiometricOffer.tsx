import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Sheet from '../../components/overlays/Sheet';
import Illustration from '../../components/states/Illustration';
import { useBiometrics } from '../../hooks/useBiometrics';

/** Asks once after a password sign-in whether to enable biometric unlock. */
const BiometricOffer = () => {
  const { t } = useTranslation();
  const { setting, isAvailable, enableBiometrics, disableBiometrics } =
    useBiometrics();
  if (setting !== 'unasked' || !isAvailable) {
    return null;
  }

  return (
    <Sheet title={t('biometrics.offerTitle')} onClose={disableBiometrics}>
      <Illustration icon="fingerprint" tone="primary" size={96} />
      <AppText color="textSecondary" align="center">
        {t('biometrics.offerMessage')}
      </AppText>
      <Button label={t('biometrics.enable')} onPress={enableBiometrics} />
      <Button
        variant="link"
        label={t('biometrics.decline')}
        onPress={disableBiometrics}
      />
    </Sheet>
  );
};

export default BiometricOffer;
