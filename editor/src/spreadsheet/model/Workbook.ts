import { sortBy } from 'es-toolkit';
import * as Y from 'yjs';

import { createUndoManager } from './history';
import { createParser, workbookSettingsSchema, type WorkbookSettings } from './schema';
import { MAP_NAMES, Sheet, type MapName } from './Sheet';

export const MAX_SHEET_NAME_LENGTH = 31;
export const INVALID_SHEET_NAME_CHARACTERS = /[\p{Cc}\\/?*:[\]]|^'|'$/gu;

export interface WorkbookChange {
  isLocal: boolean;
  /** A sheet was added or removed, or one of its own properties changed. */
  affectsSheets: boolean;
  maps: { sheet: Sheet; name: MapName; keys: Set<string> }[];
}

const parseSettings = createParser(workbookSettingsSchema);
const DEFAULT_SETTINGS = workbookSettingsSchema.parse({});

function isSheetRoot(value: unknown): value is Y.Map<unknown> {
  return value instanceof Y.Map && MAP_NAMES.every((name) => value.get(name) instanceof Y.Map);
}

/** The sheets of a Yjs document. docs/spreadsheets.md describes its structure. */
export class Workbook {
  readonly sheetRoots: Y.Map<unknown>;
  /** Undoes this client's edits only. */
  readonly undoManager: Y.UndoManager;
  /** In tab order, with the hidden ones. */
  sheets: Sheet[] = [];
  private readonly listeners = new Set<(change: WorkbookChange) => void>();

  constructor(readonly document: Y.Doc) {
    this.sheetRoots = document.getMap('sheets');
    this.undoManager = createUndoManager(this.sheetRoots, this);
    this.readSheets();
    this.sheetRoots.observeDeep((events, { local }) => this.handleEvents(events, local));
  }

  get settings(): WorkbookSettings {
    return parseSettings(this.document.getMap('workbook').get('settings')) ?? DEFAULT_SETTINGS;
  }

  get visibleSheets(): Sheet[] {
    return this.sheets.filter((sheet) => !sheet.settings.isHidden);
  }

  findSheet(sheetId: string | undefined): Sheet | undefined {
    return this.sheets.find((sheet) => sheet.id === sheetId);
  }

  findSheetByName(name: string): Sheet | undefined {
    return this.sheets.find((sheet) => sheet.name.toLowerCase() === name.toLowerCase());
  }

  /** Runs `applyEdit` as one update and one undo step. */
  edit<Result>(applyEdit: () => Result): Result {
    return this.document.transact(applyEdit, this);
  }

  /** Returns a function that removes `listener`. */
  subscribe(listener: (change: WorkbookChange) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private handleEvents(events: Y.YEvent<Y.AbstractType<unknown>>[], isLocal: boolean): void {
    const affectsSheets = events.some((event) => event.path.length < 2);
    if (affectsSheets) this.readSheets();
    const maps = events.flatMap((event) => {
      const sheet = this.findSheet(String(event.path[0]));
      const name = MAP_NAMES.find((entry) => entry === event.path[1]);
      const isMapEvent = event instanceof Y.YMapEvent;
      return sheet && name && isMapEvent ? { sheet, name, keys: event.keysChanged } : [];
    });
    maps.forEach(({ sheet, name, keys }) => sheet.invalidate(name, keys));
    this.listeners.forEach((listener) => listener({ isLocal, affectsSheets, maps }));
  }

  private readSheets(): void {
    const sheets = [...this.sheetRoots].flatMap(([id, root]) =>
      isSheetRoot(root) ? new Sheet(this, id, root) : [],
    );
    this.sheets = [];
    for (const sheet of sortBy(sheets, ['tabPosition', 'id'])) {
      sheet.name = this.chooseName(sheet.root.get('name'));
      this.sheets.push(sheet);
    }
  }

  /** Makes the name valid, and unique where co-editors chose the same one at once. */
  private chooseName(storedName: unknown): string {
    const name = (typeof storedName === 'string' && storedName ? storedName : '_')
      .slice(0, MAX_SHEET_NAME_LENGTH)
      .replace(INVALID_SHEET_NAME_CHARACTERS, '_');
    let candidate = name;
    for (let number = 2; this.findSheetByName(candidate); number += 1) {
      const suffix = ` (${number})`;
      candidate = name.slice(0, MAX_SHEET_NAME_LENGTH - suffix.length) + suffix;
    }
    return candidate;
  }
}
