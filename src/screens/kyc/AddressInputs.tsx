import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SelectField from '../../components/form/SelectField';
import TextField from '../../components/form/TextField';
import { useFormat } from '../../hooks/useFormat';
import type { DistrictRead, ProvinceRead } from '../../services/api/schema';
import type { KycDetails, KycFormValues } from '../../utils/forms/kycForm';

export interface KycInputsProps {
  form: UseFormReturn<KycFormValues, unknown, KycDetails>;
  provinces: ProvinceRead[];
}

const AddressInputs = ({ form, provinces }: KycInputsProps) => {
  const { t } = useTranslation();
  const { getName } = useFormat();
  const { control } = form;
  const provinceCode = useWatch({ control, name: 'province' });
  const province = provinces.find(({ code }) => code === provinceCode);

  const createOption = (division: DistrictRead) => ({
    value: division.code,
    label: getName(division),
  });

  return (
    <>
      <SelectField
        control={control}
        name="province"
        label={t('kyc.province')}
        options={provinces.map(createOption)}
        onChange={() => form.setValue('district', '')}
      />
      <SelectField
        control={control}
        name="district"
        label={t('kyc.district')}
        options={province?.districts.map(createOption) ?? []}
        placeholder={province ? undefined : t('kycForm.chooseProvinceFirst')}
      />
      <TextField
        control={control}
        name="village"
        label={t('kyc.village')}
        autoCapitalize="words"
      />
    </>
  );
};

export default AddressInputs;
