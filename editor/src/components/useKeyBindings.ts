import { useEffect, useEffectEvent } from 'react';

/** Actions by key, such as `Delete`, `Mod+d` or `Mod+Shift+z`. Mod is Ctrl or Command. */
export type KeyBindings = Record<string, (() => void) | undefined>;

/** Listens to the whole page. `getBindings` receives the element that has the focus. */
export function useKeyBindings(getBindings: (target: Element) => KeyBindings): void {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const action = getBindings(event.target as Element)[getKeyName(event)];
    if (!action) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, []);
}

function getKeyName({ key, ctrlKey, metaKey, shiftKey }: KeyboardEvent): string {
  const modifiers = `${ctrlKey || metaKey ? 'Mod+' : ''}${shiftKey ? 'Shift+' : ''}`;
  return modifiers + (key.length === 1 ? key.toLowerCase() : key);
}
