import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useCommonTranslation } from '@/infrastructure/localization';
import { createStyleHook, radii, spacing } from '@/infrastructure/theme';

import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';
import { Overlay } from './Overlay';

export interface DialogProps {
  title: string;
  message?: string;
  buttons: readonly ButtonProps[];
  cancelLabel?: string;
  onCancel: () => void;
}

export function Dialog({ title, message, buttons, cancelLabel, onCancel }: DialogProps) {
  const styles = useStyles();
  const t = useCommonTranslation();
  return (
    <Overlay label={title} onRequestClose={onCancel}>
      <SafeAreaView style={styles.backdrop}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content} bounces={false}>
          <Text role="heading" variant="header">
            {title}
          </Text>
          {message ? <Text color="secondaryText">{message}</Text> : null}
          <View style={styles.buttons}>
            {buttons.map((button) => (
              <Button key={button.label} {...button} />
            ))}
            <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={onCancel} />
          </View>
        </ScrollView>
      </SafeAreaView>
    </Overlay>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
}));
