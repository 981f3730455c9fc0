import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { sizes } from '../../theme/dimensions';
import AppText from '../AppText';
import Brand from '../Brand';
import IconButton from '../IconButton';
import Row from './Row';

interface HeaderProps extends PropsWithChildren {
  title?: string;
  trailing?: ReactNode;
}

/** A back button beside `title`, `children` or the brand. */
const Header = ({ title, trailing, children = <Brand /> }: HeaderProps) => {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.center}>
        {title ? (
          <AppText
            role="heading"
            variant="heading"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
        ) : (
          children
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
};

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center' },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});

export default Header;
