import type { ReactElement } from 'react';

import { Header, OptionList, Screen, ScrollContent, SectionLabel } from '@/components';
import { type Appearance, useAppearanceStore } from '@/infrastructure/theme';

import { useAccountTranslation } from '../useAccountTranslation';

function updateAppearance(changes: Partial<Appearance>): void {
  useAppearanceStore.setState(changes);
}

export function AppearanceScreen(): ReactElement {
  const t = useAccountTranslation();
  const appearance = useAppearanceStore();
  return (
    <Screen>
      <Header title={t('appearance.title')} />
      <ScrollContent>
        <SectionLabel>{t('appearance.language')}</SectionLabel>
        <OptionList<Appearance['language']>
          // Each language is named in itself, so that it can be found from any other.
          options={[
            { value: 'system', label: t('appearance.systemLanguage') },
            { value: 'de', label: 'Deutsch' },
            { value: 'en', label: 'English' },
          ]}
          value={appearance.language}
          onSelect={(language) => updateAppearance({ language })}
        />
        <SectionLabel>{t('appearance.theme')}</SectionLabel>
        <OptionList<Appearance['theme']>
          options={[
            { value: 'system', label: t('appearance.systemTheme'), icon: 'smartphone' },
            { value: 'light', label: t('appearance.light'), icon: 'light-mode' },
            { value: 'dark', label: t('appearance.dark'), icon: 'dark-mode' },
          ]}
          value={appearance.theme}
          onSelect={(theme) => updateAppearance({ theme })}
        />
      </ScrollContent>
    </Screen>
  );
}
