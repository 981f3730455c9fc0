import { useTranslation } from 'react-i18next';
import DetailRow from '../../components/DetailRow';
import Card from '../../components/layout/Card';
import { useFormat } from '../../hooks/useFormat';
import type { Collateral } from '../../services/api/collateral';
import {
  createCollateralFormValues,
  DETAIL_NAMES_BY_TYPE,
  type DetailName,
} from '../../utils/forms/collateralForm';

interface CollateralDetailsProps {
  item: Collateral;
}

const CollateralDetails = ({ item }: CollateralDetailsProps) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const texts = createCollateralFormValues(item).details;

  const formatDetail = (name: DetailName) => {
    switch (name) {
      case 'metal':
        return item.type === 'gold_silver'
          ? t(`enums.Metal.${item.details.metal}`)
          : null;
      case 'monthlySalary':
      case 'expectedIncome':
        return `${texts[name]} LAK`;
      case 'areaSquareMeters':
      case 'weightGrams':
        return `${texts[name]} ${t(`collateral.units.${name}`)}`;
      case 'phone':
        return `+856 ${texts[name]}`;
      default:
        return texts[name];
    }
  };

  return (
    <Card title={t('collateral.detailsTitle')}>
      {DETAIL_NAMES_BY_TYPE[item.type].map(name => (
        <DetailRow
          key={name}
          label={t(`collateral.details.${name}`)}
          value={formatDetail(name)}
        />
      ))}
      <DetailRow
        label={t('collateral.addedOn')}
        value={formatDate(item.createdAt)}
      />
    </Card>
  );
};

export default CollateralDetails;
