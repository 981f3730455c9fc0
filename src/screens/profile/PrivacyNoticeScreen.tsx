import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/layout/Card';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import PlaceholderScreen from '../../components/states/PlaceholderScreen';
import { useLanguage } from '../../hooks/useFormat';
import { usePrivacyNotice } from '../../hooks/useInstitution';

const PrivacyNoticeScreen = () => {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = usePrivacyNotice();
  if (!query.data) {
    return <PlaceholderScreen queries={[query]} />;
  }

  return (
    <Screen header={<Header title={t('privacy.title')} />} queries={[query]}>
      {query.data[language].map(({ title, body }) => (
        <Card key={title} title={title}>
          <AppText color="textSecondary">{body}</AppText>
        </Card>
      ))}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('privacy.version', { version: query.data.version })}
      </AppText>
    </Screen>
  );
};

export default PrivacyNoticeScreen;
