import type { Editor } from '@tiptap/core';
import type { ReactNode } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { language } from '@/localization/language';

import { computeStatistics, type Statistics } from '../model/statistics';
import { texts } from '../texts';
import styles from './bars.module.css';

const COUNT_NAMES = ['wordCount', 'characterCount', 'nonSpaceCount'] as const;

export function StatisticsSheet(props: { editor: Editor; onClose: () => void }): ReactNode {
  const { doc, selection } = props.editor.state;
  const total = computeStatistics(doc);
  const selected = computeStatistics(doc, selection.from, selection.to);
  const formatCount = (name: keyof Statistics): string => {
    const totalText = total[name].toLocaleString(language);
    if (selected.characterCount === 0) return totalText;
    return texts.statistics.selection(selected[name].toLocaleString(language), totalText);
  };
  return (
    <BottomSheet title={texts.statistics.title} onClose={props.onClose}>
      <dl className={styles.statistics}>
        {COUNT_NAMES.map((name) => (
          <div key={name} className={styles.labelledRow}>
            <dt>{texts.statistics[name]}</dt>
            <dd>{formatCount(name)}</dd>
          </div>
        ))}
      </dl>
    </BottomSheet>
  );
}
