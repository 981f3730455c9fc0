import { useTranslation } from 'react-i18next';
import CallButton from '../../components/CallButton';
import IconTile from '../../components/IconTile';
import Header from '../../components/layout/Header';
import ListCard from '../../components/layout/ListCard';
import Screen from '../../components/layout/Screen';
import ListRow from '../../components/ListRow';
import ConfirmButton from '../../components/overlays/ConfirmButton';
import PlaceholderScreen from '../../components/states/PlaceholderScreen';
import StateView from '../../components/states/StateView';
import {
  useDeletionRequests,
  useRequestDeletion,
} from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';

const CONSEQUENCES = [
  { name: 'erased', icon: 'trash-can-outline', tone: 'danger' },
  { name: 'kept', icon: 'scale-balance', tone: 'neutral' },
  { name: 'undecided', icon: 'clock-outline', tone: 'warning' },
] as const;

const DataDeletionScreen = () => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const query = useDeletionRequests();
  const requestDeletion = useRequestDeletion();
  if (!query.data) {
    return <PlaceholderScreen queries={[query]} />;
  }

  const [request] = query.data;
  const footer = request ? (
    <CallButton variant="secondary" />
  ) : (
    <ConfirmButton
      variant="danger"
      label={t('deletion.request')}
      title={t('deletion.confirmTitle')}
      message={t('deletion.confirmMessage')}
      confirmLabel={t('deletion.confirm')}
      mutation={requestDeletion}
    />
  );

  return (
    <Screen header={<Header />} queries={[query]} footer={footer}>
      {request ? (
        <StateView
          layout="heading"
          icon="clock-outline"
          tone="warning"
          title={t('deletion.openTitle')}
          message={t('deletion.openMessage', {
            date: formatDate(request.createdAt),
          })}
        />
      ) : (
        <StateView
          layout="heading"
          icon="trash-can-outline"
          tone="danger"
          title={t('deletion.title')}
          message={t('deletion.message')}
        />
      )}
      <ListCard>
        {CONSEQUENCES.map(({ name, ...tonedIcon }) => (
          <ListRow
            key={name}
            leading={<IconTile {...tonedIcon} />}
            title={t(`deletion.consequences.${name}.title`)}
            subtitle={t(`deletion.consequences.${name}.text`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
};

export default DataDeletionScreen;
