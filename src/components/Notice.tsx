import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { Tone } from '../theme/colors';
import { radii } from '../theme/dimensions';
import type { IconName } from '../theme/symbols';
import AppText from './AppText';
import Icon from './Icon';
import Row from './layout/Row';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

const Notice = ({ message, tone = 'primary', icon }: NoticeProps) => {
  const { colors } = useTheme();
  const defaultIcon =
    tone === 'danger' ? 'alert-circle-outline' : 'information-outline';

  return (
    <Row style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon ?? defaultIcon} size={20} color={tone} />
      <AppText color={tone}>{message}</AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
});

export default Notice;
