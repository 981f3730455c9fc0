import { useTranslation } from 'react-i18next';
import AmountField from '../../components/form/AmountField';
import DateField from '../../components/form/DateField';
import PhoneField from '../../components/form/PhoneField';
import SegmentedField from '../../components/form/SegmentedField';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import { useIdentifier } from '../../hooks/useAuthentication';
import {
  genderValues,
  maritalStatusValues,
  occupationValues,
} from '../../services/api/schema';
import AddressInputs, { type KycInputsProps } from './AddressInputs';

const BIRTH_YEAR_OFFSETS = { minimum: -110, initial: -30, maximum: 0 };

const IndividualInputs = ({ form, provinces }: KycInputsProps) => {
  const { t } = useTranslation();
  const isRegisteredByEmail = useIdentifier()?.includes('@');
  const { control } = form;

  return (
    <>
      <TextField
        control={control}
        name="fullName"
        label={t('kyc.fullName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <DateField
        control={control}
        name="dateOfBirth"
        label={t('kyc.dateOfBirth')}
        yearOffsets={BIRTH_YEAR_OFFSETS}
      />
      <SegmentedField
        control={control}
        name="gender"
        label={t('kyc.gender')}
        options={genderValues.map(value => ({
          value,
          label: t(`enums.Gender.${value}`),
        }))}
      />
      <SelectField
        control={control}
        name="maritalStatus"
        label={t('kyc.maritalStatus')}
        options={maritalStatusValues.map(value => ({
          value,
          label: t(`enums.MaritalStatus.${value}`),
        }))}
      />
      <AddressInputs form={form} provinces={provinces} />
      <SelectField
        control={control}
        name="occupation"
        label={t('kyc.occupation')}
        options={occupationValues.map(value => ({
          value,
          label: t(`enums.Occupation.${value}`),
        }))}
      />
      <AmountField
        control={control}
        name="monthlyIncome"
        label={t('kyc.monthlyIncome')}
        hint={t('kycStart.requirements.income.hint')}
      />
      {isRegisteredByEmail && (
        <PhoneField
          control={control}
          name="contactPhone"
          label={t('kyc.contactPhone')}
          hint={t('common.optional')}
        />
      )}
    </>
  );
};

export default IndividualInputs;
