import { GroupedCard } from '../content/Card';
import { Icon, type IconName } from '../content/Icon';
import { Row } from '../content/Row';
import { Sheet, type SheetProps } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: NoInfer<Value>) => void;
}

/** A card of radio rows. */
export function OptionList<Value>({ options, value, onSelect }: OptionListProps<Value>) {
  return (
    <GroupedCard>
      {options.map((option) => (
        <Row
          key={String(option.value)}
          role="radio"
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          isChecked={option.value === value}
          value={option.value === value && <Icon name="check" color="primary" />}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </GroupedCard>
  );
}

/** Offers a single choice and closes when it is made. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionListProps<Value> & SheetProps) {
  function handleSelect(selectedValue: Value) {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      {options.length > 0 && <OptionList options={options} value={value} onSelect={handleSelect} />}
      {children}
    </Sheet>
  );
}
