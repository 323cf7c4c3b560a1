import { View } from 'react-native';

import { colorSchemes, createStyleHook, fileTypeTints } from '@/infrastructure/theme';

import { Row, type RowProps } from '../content/Row';

export interface SwitchRowProps extends Pick<RowProps, 'subtitle' | 'icon' | 'isDisabled'> {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives one large target and one screen reader stop. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Row
      {...rowProps}
      role="switch"
      accessibilityLabel={rowProps.title}
      isChecked={value}
      onPress={() => onChange(!value)}
      value={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { width: 50, padding: 2, borderRadius: 15, backgroundColor: fileTypeTints.other },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: 13, backgroundColor: colorSchemes.light.surface },
}));
