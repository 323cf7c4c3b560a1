import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { EditorPage } from '../support/EditorPage';
import { test } from '../support/fixtures';
import { runPythonModule } from '../support/python';

/** Edits the open document, and returns what the format's `verify` function needs to know. */
type EditDocument = (editor: EditorPage) => Promise<object>;

/**
 * Defines a test for each `extension` file below OFFICE_CORPUS_DIRECTORY. It uploads the file,
 * edits it in the real editor, and passes the saved file to server/tests/corpus.
 */
export function defineCorpusTests(extension: 'docx' | 'xlsx' | 'pptx', editDocument: EditDocument) {
  const corpusDirectory = process.env.OFFICE_CORPUS_DIRECTORY;
  if (!corpusDirectory)
    throw new Error('Set OFFICE_CORPUS_DIRECTORY to a directory of office files');
  const relativePaths = readdirSync(corpusDirectory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.toLowerCase().endsWith(`.${extension}`))
    // Microsoft Office names its lock files "~$…".
    .filter((relativePath) => !path.basename(relativePath).startsWith('~$'));

  for (const relativePath of relativePaths.sort()) {
    test(`${relativePath} loses nothing when edited`, async ({ createAccount, openEditor }) => {
      const originalPath = path.resolve(corpusDirectory, relativePath);
      const savedPath = test.info().outputPath(`saved.${extension}`);
      const account = await createAccount('teacher');
      const node = await account.uploadFile(
        path.basename(originalPath),
        await readFile(originalPath),
      );
      const editor = await openEditor(account, node.id);
      await editor.waitForSaveState('saved');

      const edit = await editDocument(editor);
      await editor.waitForSaveState('saved');
      await writeFile(savedPath, await account.downloadFile(node.id));

      await runPythonModule('tests.corpus', originalPath, savedPath, JSON.stringify(edit));
    });
  }
}
