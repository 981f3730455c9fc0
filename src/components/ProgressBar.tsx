import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing } from '../theme/dimensions';
import AppText from './AppText';
import Row from './layout/Row';

interface ProgressBarProps {
  label: string;
  fraction: number;
  /** Shows the percentage without the label. */
  isCompact?: boolean;
}

const ProgressBar = ({ label, fraction, isCompact }: ProgressBarProps) => {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Row gap="xs" justify="space-between">
        {!isCompact && <AppText variant="badge">{label}</AppText>}
        <AppText variant="caption" style={styles.percent}>
          {percent}%
        </AppText>
      </Row>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View
          style={[
            styles.fill,
            { width: `${percent}%`, backgroundColor: colors.primary },
          ]}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  percent: { flexShrink: 0 },
  track: { height: 6, marginBottom: spacing.xs, borderRadius: radii.round },
  fill: { height: '100%', borderRadius: radii.round },
});

export default ProgressBar;
