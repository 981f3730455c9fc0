import Icon from './Icon';

const ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
} as const;

export interface SelectionMarkProps {
  role: keyof typeof ICONS;
  isSelected: boolean;
}

const SelectionMark = ({ role, isSelected }: SelectionMarkProps) => (
  <Icon
    name={isSelected ? ICONS[role].selected : ICONS[role].unselected}
    size={26}
    color={isSelected ? 'primary' : 'inputBorder'}
  />
);

export default SelectionMark;
