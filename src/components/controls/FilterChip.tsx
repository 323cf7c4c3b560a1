import { useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useCommonTranslation } from '@/infrastructure/localization';
import { spacing } from '@/infrastructure/theme';

import { OptionSheet, type Option } from '../overlays/OptionSheet';
import { Chip } from './Chip';

interface FilterChipProps<Value> extends PropsWithChildren {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: NoInfer<Value> | undefined) => void;
}

/** Opens its options, followed by `children`, in a sheet. Once one is chosen, a press clears it. */
export function FilterChip<Value>({ onChange, ...sheetProps }: FilterChipProps<Value>) {
  const t = useCommonTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;

  if (value !== undefined) {
    const label = options.find((option) => option.value === value)?.label ?? title;
    return (
      <Chip
        isSelected
        label={label}
        trailingIcon="close"
        accessibilityLabel={t('removeNamed', { name: label })}
        onPress={() => onChange(undefined)}
      />
    );
  }
  return (
    <>
      <Chip label={title} trailingIcon="arrow-drop-down" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet {...sheetProps} onSelect={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

/** A line of chips in a `Header` that scrolls to the edges of the screen. */
export function FilterBar({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.lg, flexGrow: 0 },
  chips: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
