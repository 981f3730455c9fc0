import { useTranslation } from 'react-i18next';
import { useInstitution } from '../hooks/useInstitution';
import { createCallUrl, useOpenUrl } from '../hooks/useOpenUrl';
import Button, { type ButtonProps } from './Button';

const CallButton = ({ variant = 'link' }: Pick<ButtonProps, 'variant'>) => {
  const { t } = useTranslation();
  const phone = useInstitution().data?.phone;
  const openUrl = useOpenUrl();
  if (phone === undefined) {
    return null;
  }
  return (
    <Button
      variant={variant}
      icon="phone-outline"
      label={t('help.call')}
      onPress={() => openUrl(createCallUrl(phone))}
    />
  );
};

export default CallButton;
