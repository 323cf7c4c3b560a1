import '@fontsource/carlito/latin-400.css';
import '@fontsource/carlito/latin-700.css';

import { mountEditor } from '@/session/mountEditor';

import { TextEditor } from './components/TextEditor';

mountEditor({ schemaVersion: 1, Editor: TextEditor });
