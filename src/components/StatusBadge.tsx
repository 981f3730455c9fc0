import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii } from '../theme/dimensions';
import { STATUS_ICONS, type RecordStatus } from '../theme/symbols';
import AppText from './AppText';
import Icon from './Icon';
import Row from './layout/Row';

interface StatusBadgeProps {
  status: RecordStatus;
  label?: string;
  isOnGradient?: boolean;
}

const StatusBadge = ({ status, label, isOnGradient }: StatusBadgeProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone } = STATUS_ICONS[status];
  const color = isOnGradient ? 'onAccent' : tone;
  const backgroundColor = isOnGradient ? colors.accent : colors[`${tone}Tint`];

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="badge" color={color}>
        {label ?? t(`status.${status}`)}
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: radii.round,
  },
});

export default StatusBadge;
