import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AmountField from '../../components/form/AmountField';
import PhoneField from '../../components/form/PhoneField';
import SegmentedField from '../../components/form/SegmentedField';
import TextField from '../../components/form/TextField';
import { metalValues } from '../../services/api/schema';
import type {
  CollateralFields,
  CollateralFormValues,
  DetailName,
} from '../../utils/forms/collateralForm';

interface DetailInputProps {
  control: Control<CollateralFormValues, unknown, CollateralFields>;
  name: DetailName;
  onNext(): void;
}

const DetailInput = ({ control, name, onNext }: DetailInputProps) => {
  const { t } = useTranslation();
  const field = {
    control,
    name: `details.${name}` as const,
    label: t(`collateral.details.${name}`),
    onNext,
  };

  switch (name) {
    case 'metal':
      return (
        <SegmentedField
          {...field}
          options={metalValues.map(value => ({
            value,
            label: t(`enums.Metal.${value}`),
          }))}
        />
      );
    case 'monthlySalary':
    case 'expectedIncome':
      return <AmountField {...field} />;
    case 'areaSquareMeters':
    case 'weightGrams':
      return (
        <TextField
          {...field}
          inputMode="decimal"
          unit={t(`collateral.units.${name}`)}
        />
      );
    case 'year':
    case 'accountLast4':
      return <TextField {...field} inputMode="numeric" />;
    case 'phone':
      return <PhoneField {...field} autoComplete="off" />;
    case 'titleNumber':
    case 'plate':
    case 'serial':
    case 'idNumber':
      return <TextField {...field} autoCapitalize="characters" />;
    default:
      return <TextField {...field} autoCapitalize="words" />;
  }
};

export default DetailInput;
