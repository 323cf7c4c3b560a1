import { useEffect } from 'react';

import { useCoEditors } from '@/session/useCoEditors';

import type { Area } from '../model/areas';
import type { Spreadsheet } from '../Spreadsheet';

interface PresenceFields {
  selection: { sheetId: unknown; area: unknown } | null;
}

export interface CoEditorSelection {
  clientId: number;
  name: string;
  color: string;
  area: Area;
}

/** Publishes the user's selection, and returns those of the co-editors on the same sheet. */
export function useSharedSelections({
  session,
  sheet,
  selection,
}: Spreadsheet): CoEditorSelection[] {
  const storedArea = sheet.encodeArea(selection.area);
  useEffect(() => {
    session.awareness.setLocalStateField('selection', { sheetId: sheet.id, area: storedArea });
  }, [session, sheet.id, storedArea]);

  return useCoEditors<PresenceFields>().flatMap(({ clientId, user, selection: shared }) => {
    const area = shared?.sheetId === sheet.id ? sheet.resolveArea(String(shared.area)) : undefined;
    return area ? { clientId, name: user.name, color: user.color, area } : [];
  });
}
