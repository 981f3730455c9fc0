import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Columns from '../../components/layout/Columns';
import { createLoanAmountField } from '../../utils/forms/applicationForm';
import type { TermsInputProps } from './TermField';

interface TermsFooterProps extends TermsInputProps {
  onSaveDraft(): void;
  onNext(): void;
}

const TermsFooter = ({
  control,
  product,
  onSaveDraft,
  onNext,
}: TermsFooterProps) => {
  const { t } = useTranslation();
  const amount = useWatch({ control, name: 'amount' });
  const isAmountInvalid =
    amount !== '' && !createLoanAmountField(product).safeParse(amount).success;

  return (
    <>
      {isAmountInvalid && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('applicationForm.disabledReason')}
        </AppText>
      )}
      <Columns>
        <Button
          variant="secondary"
          label={t('drafts.save')}
          onPress={onSaveDraft}
        />
        <Button
          label={t('common.next')}
          isDisabled={isAmountInvalid}
          onPress={onNext}
        />
      </Columns>
    </>
  );
};

export default TermsFooter;
