import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type DimensionValue } from 'react-native';
import { useAnimation } from '../../hooks/useAnimation';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme/dimensions';
import Card from '../layout/Card';
import Divider from '../layout/Divider';
import Row from '../layout/Row';

export type SkeletonShape = 'list' | 'detail' | 'form';

interface SkeletonProps {
  shape: SkeletonShape;
}

const Skeleton = ({ shape }: SkeletonProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const opacity = useAnimation(1400, true).interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.55, 1],
  });

  const renderBlock = (width: DimensionValue, height = 14) => (
    <View
      style={[
        styles.block,
        { width, height, backgroundColor: colors.surfaceMuted },
      ]}
    />
  );

  const detailRow = (
    <Row justify="space-between">
      {renderBlock('30%')}
      {renderBlock('40%')}
    </Row>
  );

  const sections = {
    list: (
      <Card style={styles.stack}>
        <Row>
          {renderBlock(44, 44)}
          <View style={styles.lines}>
            {renderBlock('80%')}
            {renderBlock('45%', 10)}
          </View>
          {renderBlock(72, 24)}
        </Row>
        <Divider />
        {renderBlock('45%', 20)}
      </Card>
    ),
    detail: (
      <Card style={styles.stack}>
        {renderBlock('50%', 22)}
        {detailRow}
        {detailRow}
        {detailRow}
      </Card>
    ),
    form: (
      <View style={styles.stack}>
        {renderBlock('35%')}
        {renderBlock('100%', sizes.control)}
      </View>
    ),
  };

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.stack, { opacity }]}
    >
      {sections[shape]}
      {sections[shape]}
      {sections[shape]}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
  block: { borderRadius: radii.control },
});

export default Skeleton;
