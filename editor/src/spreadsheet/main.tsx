import { mountEditor } from '@/session/mountEditor';

import { EngineWorker } from './calculation/EngineWorker';
import { SpreadsheetEditor } from './SpreadsheetEditor';

const engineWorker = new EngineWorker();
void engineWorker.start();

mountEditor({ schemaVersion: 1, Editor: () => <SpreadsheetEditor runEngine={engineWorker.run} /> });
