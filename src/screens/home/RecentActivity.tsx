import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import Card from '../../components/layout/Card';
import ListCard from '../../components/layout/ListCard';
import Section from '../../components/layout/Section';
import ListRow from '../../components/ListRow';
import StateView from '../../components/states/StateView';
import { useApplications } from '../../hooks/useApplications';
import { useCollateral } from '../../hooks/useCollateral';
import { useFormat } from '../../hooks/useFormat';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { ActivityEventRead } from '../../services/api/schema';
import { describeActivity } from '../../utils/activity';

interface RecentActivityProps {
  events: ActivityEventRead[];
  canApply: boolean;
}

const RecentActivity = ({ events, canApply }: RecentActivityProps) => {
  const { t } = useTranslation();
  const { formatDate, getProductName } = useFormat();
  const navigation = useStackNavigation();
  const applications = useApplications().data;
  const collateral = useCollateral().data;

  const getSubtitle = ({ refId, createdAt }: ActivityEventRead) => {
    const application = applications?.find(({ id }) => id === refId);
    const subject = application
      ? getProductName(application)
      : collateral?.find(({ id }) => id === refId)?.description;
    return subject
      ? `${subject} · ${formatDate(createdAt)}`
      : formatDate(createdAt);
  };

  const handleOpen = ({ kind, refId }: ActivityEventRead) => {
    if (kind.startsWith('app_')) {
      navigation.navigate('ApplicationDetail', { applicationId: refId });
    } else if (kind.startsWith('collateral_')) {
      navigation.navigate('CollateralDetail', { collateralId: refId });
    } else {
      navigation.navigate('KycStatus');
    }
  };

  if (events.length === 0) {
    return (
      <Card>
        <StateView
          layout="card"
          icon="history"
          title={t('home.noActivity')}
          message={canApply ? undefined : t('errors.kyc_not_approved')}
        >
          <Button
            label={t('products.apply')}
            isDisabled={!canApply}
            onPress={() => navigation.navigate('Products')}
          />
        </StateView>
      </Card>
    );
  }
  return (
    <Section title={t('home.recentActivity')}>
      <ListCard>
        {events.map(event => {
          const { title, ...tonedIcon } = describeActivity(t, event);
          return (
            <ListRow
              key={event.id}
              leading={<IconTile {...tonedIcon} />}
              title={title}
              subtitle={getSubtitle(event)}
              onPress={() => handleOpen(event)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
};

export default RecentActivity;
