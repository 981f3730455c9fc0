import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';
import type { ButtonProps } from './Button';
import ConfirmButton from './overlays/ConfirmButton';

const SignOutButton = (props: Pick<ButtonProps, 'variant' | 'icon'>) => {
  const { t } = useTranslation();
  const { drafts, session } = useServices();
  const hasDrafts = useStore(drafts.store, drafts.hasDrafts);
  const signOut = useMutation({ mutationFn: session.signOut });

  return (
    <ConfirmButton
      {...props}
      label={t('signOut.action')}
      title={t('signOut.title')}
      message={t(hasDrafts ? 'signOut.unsentMessage' : 'signOut.message')}
      confirmLabel={t(hasDrafts ? 'signOut.confirmUnsent' : 'signOut.confirm')}
      mutation={signOut}
    />
  );
};

export default SignOutButton;
