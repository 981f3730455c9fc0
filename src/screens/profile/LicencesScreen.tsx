import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/layout/Card';
import Header from '../../components/layout/Header';
import ListCard from '../../components/layout/ListCard';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import licences from '../../config/licences.json';
import Disclosure from './Disclosure';

const LicencesScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('licences.title')} />}>
      <Card title={t('licences.dataTitle')}>
        <AppText color="textSecondary">{t('licences.data')}</AppText>
      </Card>
      <Card title={t('licences.fontsTitle')}>
        <AppText color="textSecondary">{t('licences.fonts')}</AppText>
      </Card>
      <Section title={t('licences.softwareTitle')}>
        <ListCard>
          {licences.map(({ name, notices, text }) => (
            <Disclosure
              key={name}
              title={name}
              body={[...notices, text].join('\n\n')}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
};

export default LicencesScreen;
