import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ChoiceCard from '../../components/ChoiceCard';
import IconTile from '../../components/IconTile';
import DraftScreen from '../../components/layout/DraftScreen';
import ListCard from '../../components/layout/ListCard';
import PageTitle from '../../components/layout/PageTitle';
import Section from '../../components/layout/Section';
import StepHeader from '../../components/layout/StepHeader';
import ListRow from '../../components/ListRow';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { kycKindSchema } from '../../utils/forms/kycForm';
import KycDraftGate, { type KycStepProps } from './KycDraftGate';

const KINDS = [
  { kind: 'individual', icon: 'account-outline', tone: 'primary' },
  { kind: 'business', icon: 'storefront-outline', tone: 'warning' },
] as const;

const REQUIREMENTS = [
  { name: 'document', icon: 'card-account-details-outline' },
  { name: 'address', icon: 'map-marker-outline' },
  { name: 'income', icon: 'wallet-outline' },
] as const;

const KindStep = ({ source }: KycStepProps) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { control } = useFormDraft(source, kycKindSchema);
  const { field } = useController({ control, name: 'kind' });

  return (
    <DraftScreen
      header={<StepHeader step={1} />}
      footer={
        <Button
          label={t('common.next')}
          onPress={() => navigation.navigate('KycForm')}
        />
      }
    >
      <PageTitle
        title={t('kycStart.title')}
        subtitle={t('kycStart.subtitle')}
      />
      {KINDS.map(({ kind, ...tonedIcon }) => (
        <ChoiceCard
          key={kind}
          role="radio"
          isSelected={field.value === kind}
          onPress={() => field.onChange(kind)}
        >
          <ListRow
            isProminent
            leading={<IconTile {...tonedIcon} size={56} />}
            title={t(`enums.KycKind.${kind}`)}
            subtitle={t(`kycStart.kindHints.${kind}`)}
          />
        </ChoiceCard>
      ))}
      <Section title={t('kycStart.requirementsTitle')}>
        <ListCard>
          {REQUIREMENTS.map(({ name, icon }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tone="neutral" />}
              title={t(`kycStart.requirements.${name}.title`)}
              subtitle={t(`kycStart.requirements.${name}.hint`)}
            />
          ))}
        </ListCard>
      </Section>
    </DraftScreen>
  );
};

const KycStartScreen = () => <KycDraftGate Step={KindStep} />;

export default KycStartScreen;
