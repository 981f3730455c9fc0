import OptionList, { type OptionListProps } from './OptionList';
import Sheet from './Sheet';

interface OptionSheetProps<
  Value extends string,
> extends OptionListProps<Value> {
  title: string;
  onClose(): void;
}

const OptionSheet = <Value extends string>({
  title,
  onSelect,
  onClose,
  ...listProps
}: OptionSheetProps<Value>) => {
  const handleSelect = (value: Value) => {
    onSelect(value);
    onClose();
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList {...listProps} onSelect={handleSelect} />
    </Sheet>
  );
};

export default OptionSheet;
