import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/infrastructure/api/session';

/** Restarts the idle timeout on every touch, without taking the touch from its target. */
export function UserActivityDetector({ children }: PropsWithChildren): ReactElement {
  const { recordUserActivity } = useSession();
  return (
    <View
      style={styles.detector}
      onStartShouldSetResponderCapture={() => {
        recordUserActivity();
        return false;
      }}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ detector: { flex: 1 } });
