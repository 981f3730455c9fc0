import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing } from '../theme/dimensions';

const TABS = [
  { name: 'Home', icon: 'home-variant' },
  { name: 'Loans', icon: 'file-document' },
  { name: 'Collateral', icon: 'shield-home' },
  { name: 'Profile', icon: 'account' },
] as const;

/** Grows with its labels: the library's bar has a fixed height that clips Lao tone marks. */
const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routeNames[state.index] === name;
        const color = isSelected ? 'primary' : 'textSecondary';
        const backgroundColor = isSelected
          ? colors.primaryTint
          : colors.surface;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, { backgroundColor }]}>
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={24}
                color={color}
              />
            </View>
            <AppText
              variant={isSelected ? 'badge' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm },
  indicator: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});

export default TabBar;
