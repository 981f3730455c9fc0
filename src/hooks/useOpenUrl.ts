import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from '../services/toast';

export function createCallUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
}

/** Returns a function that opens a URL in another app, or says that none can open it. */
export function useOpenUrl() {
  const { t } = useTranslation();
  return (url: string) =>
    Linking.openURL(url).catch(() =>
      showToast(t('errors.no_app_for_link'), {
        icon: 'alert-circle-outline',
        tone: 'danger',
      }),
    );
}
