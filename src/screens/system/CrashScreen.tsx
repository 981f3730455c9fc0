import { useTranslation } from 'react-i18next';
import Brand from '../../components/Brand';
import Button from '../../components/Button';
import Screen from '../../components/layout/Screen';
import StateView from '../../components/states/StateView';
import { useServices } from '../../hooks/useServices';

interface CrashScreenProps {
  onRetry(): void;
}

const CrashScreen = ({ onRetry }: CrashScreenProps) => {
  const { t } = useTranslation();
  const { drafts } = useServices();

  const handleRetry = () => {
    // Reopening the saved screens could repeat the error.
    drafts.routeStore.setState({ routes: [] });
    onRetry();
  };

  return (
    <Screen header={<Brand />}>
      <StateView
        icon="alert-outline"
        tone="warning"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
      >
        <Button
          icon="refresh"
          label={t('common.retry')}
          onPress={handleRetry}
        />
      </StateView>
    </Screen>
  );
};

export default CrashScreen;
