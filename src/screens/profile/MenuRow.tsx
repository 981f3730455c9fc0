import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../../theme/symbols';

interface MenuRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  value?: string;
  onPress(): void;
}

const MenuRow = ({ icon, tone = 'primary', value, ...props }: MenuRowProps) => (
  <ListRow
    {...props}
    leading={<IconTile icon={icon} tone={tone} size={34} />}
    trailing={
      value !== undefined && <AppText color="textSecondary">{value}</AppText>
    }
  />
);

export default MenuRow;
