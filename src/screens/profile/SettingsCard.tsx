import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import ListCard from '../../components/layout/ListCard';
import OptionSheet from '../../components/overlays/OptionSheet';
import { useBiometrics } from '../../hooks/useBiometrics';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { LANGUAGE_OPTIONS } from '../../i18n/languages';
import { APPEARANCES, type Preferences } from '../../stores/preferences';
import MenuRow from './MenuRow';
import SwitchRow from './SwitchRow';

const SettingsCard = () => {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const navigation = useStackNavigation();
  const { language, appearance } = useStore(preferences);
  const biometrics = useBiometrics();
  const [openSheet, setOpenSheet] = useState<keyof Preferences | null>(null);

  const handleClose = () => setOpenSheet(null);

  return (
    <>
      <ListCard>
        <MenuRow
          icon="translate"
          title={t('profile.language')}
          value={
            LANGUAGE_OPTIONS.find(option => option.value === language)?.label
          }
          onPress={() => setOpenSheet('language')}
        />
        <MenuRow
          icon="theme-light-dark"
          title={t('profile.appearance')}
          value={t(`profile.appearances.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        {biometrics.isAvailable && (
          <SwitchRow
            icon="fingerprint"
            title={t('biometrics.setting')}
            isOn={biometrics.setting === 'enabled'}
            onChange={isOn =>
              isOn
                ? biometrics.enableBiometrics()
                : biometrics.disableBiometrics()
            }
          />
        )}
        <MenuRow
          icon="key-outline"
          title={t('changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListCard>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('profile.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onSelect={value => preferences.setState({ language: value })}
          onClose={handleClose}
        />
      )}
      {openSheet === 'appearance' && (
        <OptionSheet
          title={t('profile.appearance')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`profile.appearances.${value}`),
          }))}
          value={appearance}
          onSelect={value => preferences.setState({ appearance: value })}
          onClose={handleClose}
        />
      )}
    </>
  );
};

export default SettingsCard;
