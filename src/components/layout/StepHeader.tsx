import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useAnimation } from '../../hooks/useAnimation';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/dimensions';
import AppText from '../AppText';
import Header from './Header';
import Row from './Row';

const STEPS = [1, 2, 3] as const;

interface StepHeaderProps {
  step: (typeof STEPS)[number];
}

const StepHeader = ({ step }: StepHeaderProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const progress = useAnimation(600);

  return (
    <Header
      trailing={
        <AppText aria-hidden variant="label" color="textSecondary">
          {step}/{STEPS.length}
        </AppText>
      }
    >
      <Row
        accessible
        role="img"
        aria-label={t('common.step', { step, stepCount: STEPS.length })}
        gap="xs"
        style={styles.steps}
      >
        {STEPS.map(number => (
          <View
            key={number}
            style={[styles.track, { backgroundColor: colors.border }]}
          >
            {number <= step && (
              <Animated.View
                style={[
                  styles.fill,
                  { backgroundColor: colors.primary },
                  number === step && { transform: [{ scaleX: progress }] },
                ]}
              />
            )}
          </View>
        ))}
      </Row>
    </Header>
  );
};

const styles = StyleSheet.create({
  steps: { width: '80%' },
  track: { flex: 1, height: 6, borderRadius: radii.round, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});

export default StepHeader;
