import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import Header from '../../components/layout/Header';
import ListCard from '../../components/layout/ListCard';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useInstitution } from '../../hooks/useInstitution';
import { createCallUrl, useOpenUrl } from '../../hooks/useOpenUrl';
import type { ScreenProps } from '../../navigation/types';
import Disclosure from './Disclosure';

const FAQ_TOPICS = [
  'eligibility',
  'apr',
  'collateral',
  'decision',
  'offline',
  'code',
] as const;

const HelpScreen = ({ navigation }: ScreenProps<'Help'>) => {
  const { t } = useTranslation();
  const { getName } = useFormat();
  const openUrl = useOpenUrl();
  const query = useInstitution();
  const institution = query.data;

  return (
    <Screen header={<Header title={t('help.title')} />} queries={[query]}>
      {institution ? (
        <ListCard>
          <ListRow
            leading={<IconTile icon="phone-outline" tone="success" />}
            title={t('help.call')}
            subtitle={institution.phone}
            onPress={() => openUrl(createCallUrl(institution.phone))}
          />
          <ListRow
            leading={<IconTile icon="email-outline" tone="primary" />}
            title={t('help.email')}
            subtitle={institution.email}
            onPress={() => openUrl(`mailto:${institution.email}`)}
          />
          <ListRow
            leading={<IconTile icon="map-marker-outline" tone="warning" />}
            title={getName(institution)}
            subtitle={getName({
              nameLo: institution.addressLo,
              nameEn: institution.addressEn,
            })}
          />
        </ListCard>
      ) : (
        <Notice tone="warning" message={t('help.contactsUnavailable')} />
      )}
      <Section title={t('help.faqTitle')}>
        <ListCard>
          {FAQ_TOPICS.map(topic => (
            <Disclosure
              key={topic}
              title={t(`help.faq.${topic}.question`)}
              body={t(`help.faq.${topic}.answer`)}
            />
          ))}
        </ListCard>
      </Section>
      <Button
        isCompact
        variant="link"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </Screen>
  );
};

export default HelpScreen;
