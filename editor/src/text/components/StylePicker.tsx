import { useEditorState, type Editor } from '@tiptap/react';
import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { SheetSection } from '@/components/BottomSheet';
import { Chip } from '@/components/Chip';
import { getSelectedParagraphs } from '@/richText/selection';

import { setParagraphStyle } from '../editing/paragraphs';
import { findStyle, findStyleByName, type Definitions } from '../model/definitions';
import { texts } from '../texts';

const MAX_CUSTOM_STYLE_COUNT = 8;

/** The built-in styles by their translated names, the file's own ones, and the current one. */
function listChoices(definitions: Definitions, currentId?: string): { id: string; name: string }[] {
  const builtInChoices = Object.entries(texts.styleNames).flatMap(([builtInName, name]) => {
    const id =
      builtInName === 'normal'
        ? definitions.defaultStyleId
        : findStyleByName(definitions, builtInName)?.id;
    return id === undefined ? [] : { id, name };
  });
  const customStyles = definitions.styles
    .filter((style) => style.isCustom)
    .slice(0, MAX_CUSTOM_STYLE_COUNT);
  const currentStyles = definitions.styles.filter((style) => style.id === currentId);
  return uniqBy([...builtInChoices, ...customStyles, ...currentStyles], (choice) => choice.id);
}

export function StylePicker(props: { editor: Editor; definitions: Definitions }): ReactNode {
  const { editor, definitions } = props;
  const currentId = useEditorState({
    editor,
    selector: () =>
      findStyle(definitions, getSelectedParagraphs(editor.state)[0]?.node.attrs.styleId)?.id,
  });
  return (
    <SheetSection label={texts.style}>
      {listChoices(definitions, currentId).map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === currentId}
          onClick={() => editor.commands.command(setParagraphStyle(id))}
        />
      ))}
    </SheetSection>
  );
}
