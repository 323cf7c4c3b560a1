import { useState } from 'react';

import type { RowProps } from '../content/Row';
import { OptionSheet, type Option } from '../overlays/OptionSheet';
import { DropdownRow } from './DropdownRow';

export interface SelectRowProps<Value> extends Pick<
  RowProps,
  'subtitle' | 'icon' | 'leading' | 'trailing' | 'isDisabled'
> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** Shows the selected option and opens an `OptionSheet` to change it. */
export function SelectRow<Value>({ options, value, onChange, ...rowProps }: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DropdownRow
        {...rowProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={rowProps.title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
