import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import type {
  ApplicationRead,
  ApplicationStatus,
} from '../../services/api/schema';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/dimensions';
import type { IconName } from '../../theme/symbols';
import { getUpcomingStages } from '../../utils/loans';

interface TimelineProps {
  application: ApplicationRead;
}

interface Marker {
  icon: IconName;
  color: ColorName;
}

const DONE_MARKER: Marker = { icon: 'check-circle', color: 'success' };
const CURRENT_MARKER: Marker = { icon: 'record-circle', color: 'primary' };
const UPCOMING_MARKER: Marker = {
  icon: 'circle-outline',
  color: 'inputBorder',
};
const OUTCOME_MARKERS: Partial<Record<ApplicationStatus, Marker>> = {
  rejected: { icon: 'close-circle', color: 'danger' },
  withdrawn: { icon: 'minus-circle', color: 'neutral' },
  disbursed: DONE_MARKER,
};

const Timeline = ({ application }: TimelineProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateTime } = useFormat();
  const entries = application.timeline.filter(
    entry => entry.kind !== 'note_added',
  );
  const steps = [
    ...entries.map((entry, index) => ({
      ...(OUTCOME_MARKERS[entry.status] ??
        (index === entries.length - 1 ? CURRENT_MARKER : DONE_MARKER)),
      title:
        entry.kind === 'terms_corrected'
          ? t('activity.app_terms')
          : t(`status.${entry.status}`),
      subtitle: formatDateTime(entry.createdAt),
    })),
    ...getUpcomingStages(application.status).map(stage => ({
      ...UPCOMING_MARKER,
      title: t(`home.stages.${stage}`),
      subtitle: t(`applicationDetail.upcoming.${stage}`),
    })),
  ];

  return (
    <Card title={t('applicationDetail.progress')}>
      <View role="list">
        {steps.map((step, index) => (
          <Row key={index} accessible role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <Icon name={step.icon} size={24} color={step.color} />
              {index < steps.length - 1 && (
                <View
                  style={[
                    styles.line,
                    {
                      backgroundColor:
                        step.color === 'success'
                          ? colors.success
                          : colors.border,
                    },
                  ]}
                />
              )}
            </View>
            <View style={styles.text}>
              <AppText variant="label">{step.title}</AppText>
              <AppText variant="caption" color="textSecondary">
                {step.subtitle}
              </AppText>
            </View>
          </Row>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  text: { flex: 1, paddingBottom: spacing.sm },
});

export default Timeline;
