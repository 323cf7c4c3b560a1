import { create } from 'zustand';

import type { Language } from '../localization/useLanguage';
import type { ColorSchemeName } from './tokens';

export interface Appearance {
  theme: ColorSchemeName | 'system';
  language: Language | 'system';
}

export const useAppearanceStore = create<Appearance>(() => ({
  theme: 'system',
  language: 'system',
}));
