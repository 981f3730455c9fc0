import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../AppText';
import Button, { type ButtonProps } from '../Button';
import RequestError from '../form/RequestError';
import Sheet from './Sheet';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress'> {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: ButtonProps['variant'];
  mutation: Pick<
    UseMutationResult<unknown, Error, void>,
    'mutate' | 'reset' | 'isPending' | 'error'
  >;
}

/** A button that runs `mutation` after the user confirms in a sheet. */
const ConfirmButton = ({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  mutation,
  ...buttonProps
}: ConfirmButtonProps) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const handleOpen = () => {
    mutation.reset();
    setIsOpen(true);
  };
  const handleClose = () => setIsOpen(false);
  const handleConfirm = () =>
    mutation.mutate(undefined, { onSuccess: handleClose });

  return (
    <>
      <Button {...buttonProps} onPress={handleOpen} />
      {isOpen && (
        <Sheet title={title} onClose={handleClose}>
          <AppText color="textSecondary">{message}</AppText>
          <RequestError error={mutation.error} />
          <Button
            variant={confirmVariant}
            label={confirmLabel}
            isPending={mutation.isPending}
            onPress={handleConfirm}
          />
          <Button
            variant="link"
            label={t('common.cancel')}
            onPress={handleClose}
          />
        </Sheet>
      )}
    </>
  );
};

export default ConfirmButton;
