import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import Notice from '../Notice';
import Screen, { type ScreenLayoutProps } from './Screen';

/** A screen whose form saves itself. It says so when a write to the device fails. */
const DraftScreen = ({ footer, ...props }: ScreenLayoutProps) => {
  const { t } = useTranslation();
  const { persistence } = useServices();
  const hasWriteFailed = useStore(
    persistence.writeStatus,
    status => status.failedKeys.length > 0,
  );

  return (
    <Screen
      {...props}
      footer={
        <>
          {hasWriteFailed && (
            <Notice tone="danger" message={t('errors.draft_not_saved')} />
          )}
          {footer}
        </>
      }
    />
  );
};

export default DraftScreen;
