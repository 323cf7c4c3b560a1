import { useEffect, useState } from 'react';
import type { Awareness } from 'y-protocols/awareness';

import type { Participant } from './presence';
import { useEditorSession } from './sessionContext';

/** `Fields` are those that an editor sets with `awareness.setLocalStateField`. */
export type CoEditor<Fields> = Partial<Fields> & { clientId: number; user: Participant };

/** Returns the awareness state of every other open editor of this document. */
export function useCoEditors<Fields = object>(): CoEditor<Fields>[] {
  const { awareness } = useEditorSession();
  const [coEditors, setCoEditors] = useState(() => listCoEditors<Fields>(awareness));
  useEffect(() => {
    const handleChange = (_changes?: unknown, origin?: unknown): void => {
      if (origin !== 'local') setCoEditors(listCoEditors<Fields>(awareness));
    };
    awareness.on('change', handleChange);
    // A state can arrive between the first render and this effect.
    handleChange();
    return () => awareness.off('change', handleChange);
  }, [awareness]);
  return coEditors;
}

function listCoEditors<Fields>(awareness: Awareness): CoEditor<Fields>[] {
  return [...awareness.getStates()]
    .filter(([clientId]) => clientId !== awareness.clientID)
    .map(([clientId, state]) => ({ ...state, clientId }) as CoEditor<Fields>);
}
