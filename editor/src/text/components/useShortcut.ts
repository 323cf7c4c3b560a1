import { useEffect, useEffectEvent } from 'react';

/** Calls `onPress` for Ctrl or Cmd with `key`, wherever the focus is. */
export function useShortcut(key: string, onPress: () => void): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (event.key !== key || event.altKey || !(event.ctrlKey || event.metaKey)) return;
    event.preventDefault();
    onPress();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}
