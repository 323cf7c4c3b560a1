import shapeIcon from '@material-design-icons/svg/filled/category.svg';
import doneIcon from '@material-design-icons/svg/filled/check.svg';
import copyIcon from '@material-design-icons/svg/filled/content_copy.svg';
import slideIcon from '@material-design-icons/svg/filled/dashboard.svg';
import deleteIcon from '@material-design-icons/svg/filled/delete.svg';
import fillIcon from '@material-design-icons/svg/filled/format_color_fill.svg';
import outlineIcon from '@material-design-icons/svg/filled/border_color.svg';
import imageIcon from '@material-design-icons/svg/filled/image.svg';
import keyboardIcon from '@material-design-icons/svg/filled/keyboard.svg';
import orderIcon from '@material-design-icons/svg/filled/layers.svg';
import tableIcon from '@material-design-icons/svg/filled/table_chart.svg';
import textIcon from '@material-design-icons/svg/filled/title.svg';
import type { Editor } from '@tiptap/core';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { Toolbar } from '@/components/Toolbar';
import { commonTexts } from '@/localization/commonTexts';
import { AlignmentButton } from '@/richText/controls/AlignmentButton';
import { ListButton } from '@/richText/controls/ListButton';
import { MarkButton } from '@/richText/controls/MarkButton';
import { TextColorButton } from '@/richText/controls/TextColorButton';
import { TextFormatButton } from '@/richText/controls/TextFormatButton';

import { NO_FILL } from '../model/design';
import { addShape, getAppearance, isContentLocked } from '../model/shapes';
import type { Shape, Slide } from '../model/snapshots';
import { usePresentation } from '../presentationContext';
import { texts } from '../texts';
import { useShapeActions } from '../useShapeActions';
import { leaveSelection, openSheet, selectShape, useViewStore } from '../viewStore';
import { NotesButton } from './NotesButton';

/** Offers the tools for what is selected: text, a shape, or else the slide. */
export function EditingToolbar({ slide, shape }: { slide: Slide; shape?: Shape }): ReactNode {
  const textEditor = useViewStore((state) => state.textEditor);
  if (!shape) return <SlideToolbar slide={slide} />;
  if (!textEditor) return <ShapeToolbar slide={slide} shape={shape} />;
  return <TextToolbar key={textEditor.instanceId} editor={textEditor} shape={shape} />;
}

function SlideToolbar({ slide }: { slide: Slide }): ReactNode {
  const presentation = usePresentation();
  const { insertPicture } = useShapeActions(slide);
  const insertTextBox = () => selectShape(addShape(presentation, slide, 'textBox'), {});
  return (
    <Toolbar label={texts.slideTools}>
      <IconButton icon={textIcon} label={texts.addTextBox} onClick={insertTextBox} />
      <IconButton icon={imageIcon} label={texts.addPicture} onClick={insertPicture} />
      <IconButton icon={shapeIcon} label={texts.addShape} onClick={() => openSheet('shapes')} />
      <IconButton icon={tableIcon} label={texts.addTable} onClick={() => openSheet('newTable')} />
      <IconButton icon={slideIcon} label={texts.slideMenu} onClick={() => openSheet('slideMenu')} />
      <NotesButton />
    </Toolbar>
  );
}

function ShapeToolbar({ slide, shape }: { slide: Slide; shape: Shape }): ReactNode {
  const { openShape, deleteShape } = useShapeActions(slide);
  const { fill, outlineColor } = getAppearance(shape);
  return (
    <Toolbar label={texts.objectTools}>
      <DoneButton />
      {(shape.text ?? shape.table) && (
        <>
          <IconButton icon={keyboardIcon} label={texts.editText} onClick={() => openShape(shape)} />
          <IconButton
            icon={fillIcon}
            label={texts.fill}
            indicatorColor={getIndicatorColor(fill)}
            onClick={() => openSheet('fill')}
          />
        </>
      )}
      {!shape.table && !isContentLocked(shape) && (
        <IconButton
          icon={outlineIcon}
          label={texts.outline}
          indicatorColor={getIndicatorColor(outlineColor)}
          onClick={() => openSheet('outline')}
        />
      )}
      <IconButton icon={orderIcon} label={texts.order} onClick={() => openSheet('order')} />
      <IconButton icon={copyIcon} label={texts.shapeMenu} onClick={() => openSheet('shapeMenu')} />
      <IconButton icon={deleteIcon} label={commonTexts.delete} onClick={() => deleteShape(shape)} />
    </Toolbar>
  );
}

function TextToolbar({ editor, shape }: { editor: Editor; shape: Shape }): ReactNode {
  return (
    <Toolbar label={texts.textTools}>
      <DoneButton />
      <TextFormatButton editor={editor} />
      <MarkButton editor={editor} mark="bold" />
      {!shape.table && <MarkButton editor={editor} mark="italic" />}
      <TextColorButton editor={editor} />
      <ListButton editor={editor} />
      <AlignmentButton editor={editor} />
      {shape.table && (
        <IconButton
          icon={tableIcon}
          label={texts.tableMenu}
          onClick={() => openSheet('tableMenu')}
        />
      )}
    </Toolbar>
  );
}

function DoneButton(): ReactNode {
  return <IconButton icon={doneIcon} label={commonTexts.done} onClick={leaveSelection} />;
}

function getIndicatorColor(color: string): string {
  return color === NO_FILL ? 'var(--color-surface)' : color;
}
