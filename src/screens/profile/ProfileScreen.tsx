import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import ListCard from '../../components/layout/ListCard';
import PageTitle from '../../components/layout/PageTitle';
import Screen from '../../components/layout/Screen';
import ListRow from '../../components/ListRow';
import SignOutButton from '../../components/SignOutButton';
import StatusBadge from '../../components/StatusBadge';
import Touchable from '../../components/Touchable';
import { useDeletionRequests } from '../../hooks/useAccount';
import { useIdentifier } from '../../hooks/useAuthentication';
import { useFormat } from '../../hooks/useFormat';
import { useCustomerName, useKyc, useOpenKyc } from '../../hooks/useKyc';
import { useServices } from '../../hooks/useServices';
import type { TabScreenProps } from '../../navigation/types';
import { formatIdentifier } from '../../utils/format';
import MenuRow from './MenuRow';
import SettingsCard from './SettingsCard';

const ProfileScreen = ({ navigation }: TabScreenProps<'Profile'>) => {
  const { t } = useTranslation();
  const { appInfo } = useServices().device;
  const { formatDate } = useFormat();
  const kycQuery = useKyc();
  const deletionQuery = useDeletionRequests();
  const name = useCustomerName();
  const identifier = formatIdentifier(useIdentifier() ?? '');
  const openKyc = useOpenKyc();
  const kycStatus = kycQuery.data?.status ?? 'unverified';
  const [deletionRequest] = deletionQuery.data ?? [];

  return (
    <Screen
      header={<PageTitle title={t('tabs.Profile')} />}
      queries={[kycQuery, deletionQuery]}
    >
      <Touchable onPress={openKyc}>
        <ListCard>
          <ListRow
            isProminent
            leading={<Avatar name={name} size={52} />}
            title={name ?? t('profile.account')}
            subtitle={identifier}
            trailing={
              kycQuery.data !== undefined && (
                <StatusBadge
                  status={kycStatus === 'approved' ? 'verified' : kycStatus}
                />
              )
            }
          />
        </ListCard>
      </Touchable>
      <SettingsCard />
      <ListCard>
        <MenuRow
          icon="help-circle-outline"
          title={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
        <MenuRow
          icon="shield-lock-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <MenuRow
          icon="license"
          title={t('licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
        <MenuRow
          icon="trash-can-outline"
          tone="danger"
          title={t(deletionRequest ? 'deletion.openTitle' : 'deletion.request')}
          subtitle={deletionRequest && formatDate(deletionRequest.createdAt)}
          onPress={() => navigation.navigate('DataDeletion')}
        />
      </ListCard>
      <SignOutButton variant="secondary" icon="logout" />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('profile.version', { ...appInfo })}
      </AppText>
    </Screen>
  );
};

export default ProfileScreen;
