import outdentIcon from '@material-design-icons/svg/filled/format_indent_decrease.svg';
import indentIcon from '@material-design-icons/svg/filled/format_indent_increase.svg';
import bulletIcon from '@material-design-icons/svg/filled/format_list_bulleted.svg';
import numberIcon from '@material-design-icons/svg/filled/format_list_numbered.svg';
import type { Editor } from '@tiptap/core';
import type { ReactNode } from 'react';

import type { MenuItem } from '@/components/MenuSheet';

import { isListItem, MAX_LIST_LEVEL, type ListType } from '../format';
import { texts } from '../texts';
import { MenuButton } from './SheetButton';
import { useSelectionFormat } from './useSelectionFormat';

export function ListButton({ editor }: { editor: Editor }): ReactNode {
  const format = useSelectionFormat(editor);
  const createTypeItem = (listType: ListType, icon: string): MenuItem => ({
    icon,
    label: texts.listTypes[listType],
    isSelected: format.listType === listType,
    onSelect: () => editor.commands.toggleListType(listType),
  });
  const items: MenuItem[] = [
    createTypeItem('bullet', bulletIcon),
    createTypeItem('number', numberIcon),
    {
      icon: indentIcon,
      label: texts.increaseLevel,
      isDisabled: !isListItem(format) || format.listLevel === MAX_LIST_LEVEL,
      onSelect: () => editor.commands.changeListLevel(1),
    },
    {
      icon: outdentIcon,
      label: texts.decreaseLevel,
      isDisabled: !isListItem(format) || !format.listLevel,
      onSelect: () => editor.commands.changeListLevel(-1),
    },
  ];
  const icon = format.listType === 'number' ? numberIcon : bulletIcon;
  return <MenuButton icon={icon} label={texts.list} items={items} />;
}
