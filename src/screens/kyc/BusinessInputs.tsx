import { useTranslation } from 'react-i18next';
import AmountField from '../../components/form/AmountField';
import PhoneField from '../../components/form/PhoneField';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import { businessTypeValues } from '../../services/api/schema';
import AddressInputs, { type KycInputsProps } from './AddressInputs';

const BusinessInputs = ({ form, provinces }: KycInputsProps) => {
  const { t } = useTranslation();
  const { control } = form;

  return (
    <>
      <TextField
        control={control}
        name="businessName"
        label={t('kyc.businessName')}
        autoCapitalize="words"
        autoComplete="organization"
        onNext={() => form.setFocus('registrationNumber')}
      />
      <TextField
        control={control}
        name="registrationNumber"
        label={t('kyc.registrationNumber')}
        autoCapitalize="characters"
      />
      <SelectField
        control={control}
        name="businessType"
        label={t('kyc.businessType')}
        options={businessTypeValues.map(value => ({
          value,
          label: t(`enums.BusinessType.${value}`),
        }))}
      />
      <AddressInputs form={form} provinces={provinces} />
      <TextField
        control={control}
        name="ownerName"
        label={t('kyc.ownerName')}
        autoCapitalize="words"
        autoComplete="name"
        onNext={() => form.setFocus('phone')}
      />
      <PhoneField
        control={control}
        name="phone"
        label={t('kyc.phone')}
        onNext={() => form.setFocus('monthlyRevenue')}
      />
      <AmountField
        control={control}
        name="monthlyRevenue"
        label={t('kyc.monthlyRevenue')}
        hint={t('kycStart.requirements.income.hint')}
      />
    </>
  );
};

export default BusinessInputs;
