import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTheme } from '../../hooks/useTheme';
import {
  collateralTypeValues,
  type CollateralType,
} from '../../services/api/schema';
import { cardShadow, radii, spacing } from '../../theme/dimensions';
import { COLLATERAL_ICONS } from '../../theme/symbols';

interface CollateralTypeGridProps {
  value: CollateralType;
  onChange(type: CollateralType): void;
}

const CollateralTypeGrid = ({ value, onChange }: CollateralTypeGridProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();

  return (
    <View
      role="radiogroup"
      aria-label={t('collateral.type')}
      style={styles.grid}
    >
      {collateralTypeValues.map(type => {
        const isSelected = type === value;
        const backgroundColor = isSelected
          ? colors.primaryTint
          : colors.surface;
        const borderColor = isSelected ? colors.primary : colors.surface;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[
              styles.tile,
              isNarrow && styles.wideTile,
              { backgroundColor, borderColor },
            ]}
          >
            <Icon
              name={COLLATERAL_ICONS[type]}
              size={26}
              color={isSelected ? 'primary' : 'textSecondary'}
            />
            <AppText
              variant="badge"
              align="center"
              color={isSelected ? 'primary' : 'text'}
            >
              {t(`enums.CollateralType.${type}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.control,
    boxShadow: cardShadow,
  },
  wideTile: {
    flexBasis: '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});

export default CollateralTypeGrid;
