import boldIcon from '@material-design-icons/svg/filled/format_bold.svg';
import italicIcon from '@material-design-icons/svg/filled/format_italic.svg';
import underlineIcon from '@material-design-icons/svg/filled/format_underlined.svg';
import strikeIcon from '@material-design-icons/svg/filled/strikethrough_s.svg';
import type { Editor } from '@tiptap/core';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';

import type { ToggleName } from '../format';
import { texts } from '../texts';
import { useSelectionFormat } from './useSelectionFormat';

const ICONS = { bold: boldIcon, italic: italicIcon, underline: underlineIcon, strike: strikeIcon };

export function MarkButton({ editor, mark }: { editor: Editor; mark: ToggleName }): ReactNode {
  const format = useSelectionFormat(editor);
  return (
    <IconButton
      icon={ICONS[mark]}
      label={texts[mark]}
      isActive={format[mark] === true}
      onClick={() => editor.commands.toggleTextFormat(mark)}
    />
  );
}
