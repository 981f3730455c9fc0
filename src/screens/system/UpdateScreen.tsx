import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import Brand from '../../components/Brand';
import Button from '../../components/Button';
import CallButton from '../../components/CallButton';
import Screen from '../../components/layout/Screen';
import StateView from '../../components/states/StateView';
import { useBackButton } from '../../hooks/useBackButton';
import { useInstitution } from '../../hooks/useInstitution';
import { useOpenUrl } from '../../hooks/useOpenUrl';

const UpdateScreen = () => {
  const { t } = useTranslation();
  const institution = useInstitution().data;
  const openUrl = useOpenUrl();
  const storeUrl =
    Platform.OS === 'ios'
      ? institution?.iosStoreUrl
      : institution?.androidStoreUrl;
  useBackButton(BackHandler.exitApp);

  return (
    <Screen header={<Brand />}>
      <StateView
        icon="cellphone-arrow-down"
        title={t('update.title')}
        message={t('update.message')}
      >
        {storeUrl ? (
          <Button
            label={t('update.action')}
            onPress={() => openUrl(storeUrl)}
          />
        ) : null}
        <CallButton />
      </StateView>
    </Screen>
  );
};

export default UpdateScreen;
