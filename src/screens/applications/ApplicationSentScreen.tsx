import { useTranslation } from 'react-i18next';
import Brand from '../../components/Brand';
import Button from '../../components/Button';
import DetailRow from '../../components/DetailRow';
import Card from '../../components/layout/Card';
import Columns from '../../components/layout/Columns';
import Screen from '../../components/layout/Screen';
import StateView from '../../components/states/StateView';
import { useApplication } from '../../hooks/useApplications';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { formatAmount } from '../../utils/format';

const ApplicationSentScreen = ({
  navigation,
  route,
}: ScreenProps<'ApplicationSent'>) => {
  const { t } = useTranslation();
  const { getProductName } = useFormat();
  const application = useApplication(route.params.applicationId).data;

  const footer = (
    <Columns>
      <Button
        variant="secondary"
        label={t('tabs.Home')}
        onPress={navigation.popToTop}
      />
      <Button
        label={t('sent.seeProgress')}
        onPress={() => navigation.replace('ApplicationDetail', route.params)}
      />
    </Columns>
  );

  return (
    <Screen header={<Brand />} footer={footer}>
      <StateView
        icon="check-bold"
        tone="success"
        title={t('sent.title')}
        message={t('sent.message')}
      >
        {application && (
          <Card>
            <DetailRow
              label={t('sent.reference')}
              value={application.reference}
            />
            <DetailRow
              label={t('common.loan')}
              value={getProductName(application)}
            />
            <DetailRow
              label={t('loan.amount')}
              value={
                application.amount === null
                  ? null
                  : formatAmount(application.amount)
              }
            />
          </Card>
        )}
      </StateView>
    </Screen>
  );
};

export default ApplicationSentScreen;
