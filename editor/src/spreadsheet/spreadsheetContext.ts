import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { useIsEditable } from '@/session/sessionContext';

import type { Spreadsheet } from './Spreadsheet';

export const SpreadsheetContext = createContext<Spreadsheet | null>(null);

/** Renders the calling component again whenever the document, the view or the access changes. */
export function useSpreadsheet(): Spreadsheet {
  const spreadsheet = useContext(SpreadsheetContext);
  if (!spreadsheet) throw new Error('useSpreadsheet was called outside of SpreadsheetContext');
  useStore(spreadsheet.store);
  useIsEditable();
  return spreadsheet;
}
