import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Row from '../../components/layout/Row';
import StateView from '../../components/states/StateView';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Challenge } from '../../stores/account';
import { formatIdentifier } from '../../utils/format';

interface CodeHeadingProps {
  challenge: Challenge;
}

const CodeHeading = ({ challenge }: CodeHeadingProps) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <View>
      <StateView
        layout="heading"
        icon="message-text-lock-outline"
        title={t('code.title')}
      />
      <Row gap="xs" justify="center" canWrap>
        <AppText color="textSecondary" align="center">
          {t('code.sentTo', {
            identifier: formatIdentifier(challenge.identifier),
          })}
        </AppText>
        <Button
          isCompact
          variant="link"
          label={t('code.change')}
          onPress={navigation.goBack}
        />
      </Row>
    </View>
  );
};

export default CodeHeading;
