import { mountEditor } from '@/session/mountEditor';

import { TextEditor } from './components/TextEditor';

mountEditor({ schemaVersion: 1, Editor: TextEditor });
