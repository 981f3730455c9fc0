import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import RequestError from '../../components/form/RequestError';
import { useCountdown } from '../../hooks/useCountdown';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../services/toast';
import type { Challenge } from '../../stores/account';
import { formatCountdown } from '../../utils/format';

interface ResendCodeProps {
  challenge: Challenge;
}

const ResendCode = ({ challenge }: ResendCodeProps) => {
  const { t } = useTranslation();
  const { authentication } = useServices();
  const remainingSeconds = useCountdown(challenge.resendAt);
  const resend = useMutation({
    mutationFn: authentication.resendCode,
    onSuccess: () => showToast(t('code.resent')),
  });

  if (remainingSeconds > 0) {
    return (
      <AppText color="textSecondary" align="center">
        {t('code.resendIn', { time: formatCountdown(remainingSeconds) })}
      </AppText>
    );
  }
  return (
    <>
      <Button
        isCompact
        variant="link"
        label={t('code.resend')}
        isPending={resend.isPending}
        onPress={() => resend.mutate(challenge)}
      />
      <RequestError error={resend.error} />
    </>
  );
};

export default ResendCode;
