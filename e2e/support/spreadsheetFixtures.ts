import type { Account } from './Account';
import { EditorPage, type EditorOptions } from './EditorPage';
import { test as baseTest } from './fixtures';
import { buildWorkbook, readSavedWorkbook, SpreadsheetEditor } from './SpreadsheetEditor';

type OpenOptions = EditorOptions & { language?: 'de' | 'en' };

interface TeacherWorkbook {
  teacher: Account;
  nodeId: string;
  open: (options?: OpenOptions) => Promise<SpreadsheetEditor>;
  /** Shares the workbook with the student Emma Schneider, who opens it. */
  openAsStudent: (permission: 'view' | 'edit', options?: OpenOptions) => Promise<SpreadsheetEditor>;
  /** Waits until `sheet` shows "Saved", then downloads and reads the file. */
  readSaved: (sheet: SpreadsheetEditor) => ReturnType<typeof readSavedWorkbook>;
}

interface Fixtures {
  /** Gives a teacher a new spreadsheet, or the file that `buildWorkbook` makes of `description`. */
  createWorkbook: (description?: string) => Promise<TeacherWorkbook>;
}

export const test = baseTest.extend<Fixtures>({
  createWorkbook: ({ createAccount, openDevice, language: defaultLanguage }, provide) =>
    provide(async (description) => {
      const teacher = await createAccount('teacher');
      // In one folder, a second upload of the name would replace the first.
      const folder = await teacher.createFolder('Physik');
      const { id: nodeId } = description
        ? await teacher.uploadFile('Physik 8b.xlsx', await buildWorkbook(description), folder.id)
        : await teacher.createDocument('spreadsheet', 'Physik 8b', folder.id);
      const openAs = async (
        account: Account,
        { language = defaultLanguage, ...options }: OpenOptions = {},
      ) => {
        const editor = new EditorPage(await openDevice(), account, nodeId);
        await editor.open(language, options);
        return new SpreadsheetEditor(editor, language);
      };
      return {
        teacher,
        nodeId,
        open: (options) => openAs(teacher, options),
        openAsStudent: async (permission, options) => {
          const student = await createAccount('student');
          await teacher.shareNode(nodeId, student, permission);
          return openAs(student, options);
        },
        readSaved: async (sheet) => {
          await sheet.editor.waitForSaveState('saved');
          return readSavedWorkbook(teacher, nodeId);
        },
      };
    }),
});

export { expect } from './fixtures';
