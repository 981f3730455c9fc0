import { StyleSheet, View } from 'react-native';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Touchable from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/dimensions';
import type { IconName } from '../../theme/symbols';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which makes it a full-size touch target. */
const SwitchRow = ({ icon, title, isOn, onChange }: SwitchRowProps) => {
  const { colors } = useTheme();
  const trackColor = isOn ? colors.primary : colors.inputBorder;

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        leading={<IconTile icon={icon} tone="primary" size={34} />}
        title={title}
        trailing={
          <View
            style={[
              styles.track,
              isOn && styles.trackOn,
              { backgroundColor: trackColor },
            ]}
          >
            <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
          </View>
        }
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.round },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radii.round },
});

export default SwitchRow;
