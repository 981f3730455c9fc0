import { useTranslation } from 'react-i18next';
import Svg, { Path, Rect } from 'react-native-svg';
import { lightColors, type ColorName } from '../theme/colors';
import AppText from './AppText';
import Row from './layout/Row';

interface BrandProps {
  color?: ColorName;
}

const Brand = ({ color }: BrandProps) => {
  const { t } = useTranslation();
  return (
    <Row gap="sm" justify="center">
      <Svg width={30} height={30} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill={lightColors.primary} />
        <Path
          d="M33 24v48M42 52l21 20M22 50h42"
          fill="none"
          stroke={lightColors.onPrimary}
          strokeWidth={9}
          strokeLinecap="round"
        />
        <Path
          d="M44 41c0-15 10-23 28-22 0 15-10 24-28 22z"
          fill={lightColors.accent}
        />
      </Svg>
      <AppText variant="section" color={color} maxFontSizeMultiplier={1.2}>
        {t('common.appName')}
      </AppText>
    </Row>
  );
};

export default Brand;
