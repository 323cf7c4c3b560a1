import { StyleSheet, View, type TextInputProps } from 'react-native';

import { useCommonTranslation } from '@/infrastructure/localization';
import { sizes, spacing } from '@/infrastructure/theme';

import { Icon } from '../content/Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchBarProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the label for screen readers. */
  placeholder: string;
}

export function SearchBar(props: SearchBarProps) {
  const t = useCommonTranslation();
  const hasText = props.value !== '';
  return (
    <View style={styles.bar}>
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, hasText && styles.inputWithText]}
        {...props}
      />
      <View style={styles.icon}>
        <Icon name="search" color="secondaryText" />
      </View>
      {hasText && (
        <View style={styles.clearButton}>
          <IconButton
            icon="cancel"
            color="secondaryText"
            label={t('clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center' },
  input: { paddingLeft: sizes.touchTarget },
  inputWithText: { paddingRight: sizes.touchTarget },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
