/** Fonts, design tokens and element defaults of every page that the server hosts. */
import '@fontsource/outfit/400.css';
import '@fontsource/outfit/600.css';
import '@fontsource/outfit/700.css';
import 'virtual:design-tokens.css';

import './base.css';
