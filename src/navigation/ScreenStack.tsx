import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

const Stack = createNativeStackNavigator();

interface ScreenStackProps {
  /** Screen components by route name. Each feature's param list types its own screens' props. */
  screens: Record<string, (props: never) => ReactNode>;
}

export function ScreenStack({ screens }: ScreenStackProps) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
