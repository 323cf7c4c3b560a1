import { test } from '@playwright/test';

import { runPythonModule } from '../support/python';

test('spreadsheet functions give the values that LibreOffice gives', async () => {
  test.slow();
  await runPythonModule('tests.corpus.compare_functions');
});
