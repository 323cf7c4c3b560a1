import { createContext } from 'react';

import type { GraphicRenderer } from './GraphicRenderer';

export const RendererContext = createContext<GraphicRenderer | null>(null);
