import centerIcon from '@material-design-icons/svg/filled/format_align_center.svg';
import justifyIcon from '@material-design-icons/svg/filled/format_align_justify.svg';
import leftIcon from '@material-design-icons/svg/filled/format_align_left.svg';
import rightIcon from '@material-design-icons/svg/filled/format_align_right.svg';
import type { Editor } from '@tiptap/core';
import type { ReactNode } from 'react';

import { TEXT_ALIGNMENTS } from '../format';
import { parseTextAlignment } from '../paragraph';
import { texts } from '../texts';
import { MenuButton } from './SheetButton';
import { useSelectionFormat } from './useSelectionFormat';

const ICONS = { left: leftIcon, center: centerIcon, right: rightIcon, justify: justifyIcon };

export function AlignmentButton({ editor }: { editor: Editor }): ReactNode {
  const currentAlignment = parseTextAlignment(useSelectionFormat(editor).textAlign) ?? 'left';
  const items = TEXT_ALIGNMENTS.map((alignment) => ({
    icon: ICONS[alignment],
    label: texts.alignments[alignment],
    isSelected: alignment === currentAlignment,
    onSelect: () => editor.commands.setTextAlignment(alignment),
  }));
  return <MenuButton icon={ICONS[currentAlignment]} label={texts.alignment} items={items} />;
}
