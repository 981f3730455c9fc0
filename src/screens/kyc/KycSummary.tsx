import { useTranslation } from 'react-i18next';
import DetailRow from '../../components/DetailRow';
import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import PhotoGallery from '../../components/photos/PhotoGallery';
import { useFormat } from '../../hooks/useFormat';
import { useProvinces } from '../../hooks/useInstitution';
import type { Kyc } from '../../services/api/kyc';
import { formatAmount, formatIdentifier } from '../../utils/format';

interface KycSummaryProps {
  kyc: Kyc;
}

const KycSummary = ({ kyc }: KycSummaryProps) => {
  const { t } = useTranslation();
  const { formatCalendarDate, getName } = useFormat();
  const { kind, fields, document } = kyc;
  const { address } = fields;
  const province = useProvinces().data?.find(
    ({ code }) => code === address.province,
  );
  const district = province?.districts.find(
    ({ code }) => code === address.district,
  );

  return (
    <Card title={t('kycStatus.summaryTitle')}>
      {kind === 'individual' ? (
        <>
          <DetailRow label={t('kyc.fullName')} value={fields.fullName} />
          <DetailRow
            label={t('kyc.dateOfBirth')}
            value={formatCalendarDate(fields.dateOfBirth)}
          />
          <DetailRow
            label={t('kyc.gender')}
            value={t(`enums.Gender.${fields.gender}`)}
          />
          <DetailRow
            label={t('kyc.maritalStatus')}
            value={t(`enums.MaritalStatus.${fields.maritalStatus}`)}
          />
          <DetailRow
            label={t('kyc.occupation')}
            value={t(`enums.Occupation.${fields.occupation}`)}
          />
          <DetailRow
            label={t('kyc.monthlyIncome')}
            value={formatAmount(fields.monthlyIncome)}
          />
          <DetailRow
            label={t('kyc.contactPhone')}
            value={fields.contactPhone && formatIdentifier(fields.contactPhone)}
          />
        </>
      ) : (
        <>
          <DetailRow
            label={t('kyc.businessName')}
            value={fields.businessName}
          />
          <DetailRow
            label={t('kyc.registrationNumber')}
            value={fields.registrationNumber}
          />
          <DetailRow
            label={t('kyc.businessType')}
            value={t(`enums.BusinessType.${fields.businessType}`)}
          />
          <DetailRow label={t('kyc.ownerName')} value={fields.ownerName} />
          <DetailRow
            label={t('kyc.phone')}
            value={formatIdentifier(fields.phone)}
          />
          <DetailRow
            label={t('kyc.monthlyRevenue')}
            value={formatAmount(fields.monthlyRevenue)}
          />
        </>
      )}
      <DetailRow label={t('kyc.village')} value={address.village} />
      <DetailRow
        label={t('kyc.district')}
        value={district && getName(district)}
      />
      <DetailRow
        label={t('kyc.province')}
        value={province && getName(province)}
      />
      <Divider />
      <DetailRow
        label={t(`enums.DocumentType.${document.docType}`)}
        value={document.number}
      />
      <DetailRow
        label={t('kyc.issueDate')}
        value={formatCalendarDate(document.issueDate)}
      />
      <DetailRow
        label={t('kyc.expiryDate')}
        value={document.expiryDate && formatCalendarDate(document.expiryDate)}
      />
      <PhotoGallery
        photoIds={
          document.backKey
            ? [document.frontKey, document.backKey]
            : [document.frontKey]
        }
      />
    </Card>
  );
};

export default KycSummary;
