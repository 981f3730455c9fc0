import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import GradientCard from '../../components/layout/GradientCard';
import Row from '../../components/layout/Row';
import StatusBadge from '../../components/StatusBadge';
import { useOpenKyc } from '../../hooks/useKyc';
import type { KycStatus } from '../../services/api/schema';
import { spacing } from '../../theme/dimensions';

interface KycBannerProps {
  status: KycStatus;
}

const KycBanner = ({ status }: KycBannerProps) => {
  const { t } = useTranslation();
  const openKyc = useOpenKyc();

  return (
    <GradientCard>
      {(status === 'pending' || status === 'rejected') && (
        <Row>
          <StatusBadge isOnGradient status={status} />
        </Row>
      )}
      <AppText role="heading" variant="section" color="onGradient">
        {t(`kycStatus.${status}.title`)}
      </AppText>
      <AppText color="onGradient" style={styles.message}>
        {t(`kycStatus.${status}.message`)}
      </AppText>
      {status !== 'approved' && (
        <Button
          variant="accent"
          label={t('home.verifyIdentity')}
          onPress={openKyc}
        />
      )}
    </GradientCard>
  );
};

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});

export default KycBanner;
