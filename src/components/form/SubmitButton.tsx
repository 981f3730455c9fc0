import { useTranslation } from 'react-i18next';
import type { Submission } from '../../hooks/useFormSubmit';
import { useIsPickingPhotos } from '../../hooks/usePhotos';
import { isTransientError } from '../../services/api/ApiError';
import AppText from '../AppText';
import Button from '../Button';
import RequestError from './RequestError';

export interface SubmitButtonProps {
  label: string;
  submission: Submission;
  hasDraft?: boolean;
  /** Disables the button and is shown above it. */
  disabledReason?: string;
}

/** The primary action of a form, under the error of its last request. */
const SubmitButton = ({
  label,
  submission,
  hasDraft,
  disabledReason,
}: SubmitButtonProps) => {
  const { t } = useTranslation();
  const { error, isPending, submitForm } = submission;
  const isPickingPhotos = useIsPickingPhotos();
  const isDisabled = disabledReason !== undefined;

  return (
    <>
      <RequestError error={error} hasDraft={hasDraft} />
      {isDisabled && (
        <AppText variant="caption" color="textSecondary" align="center">
          {disabledReason}
        </AppText>
      )}
      <Button
        label={isTransientError(error) ? t('common.retry') : label}
        isDisabled={isDisabled}
        isPending={isPending || isPickingPhotos}
        onPress={submitForm}
      />
    </>
  );
};

export default SubmitButton;
