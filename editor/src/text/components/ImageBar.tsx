import deleteIcon from '@material-design-icons/svg/filled/delete.svg';
import imageIcon from '@material-design-icons/svg/filled/image.svg';
import describeIcon from '@material-design-icons/svg/filled/subtitles.svg';
import largerIcon from '@material-design-icons/svg/filled/zoom_in.svg';
import smallerIcon from '@material-design-icons/svg/filled/zoom_out.svg';
import type { Editor } from '@tiptap/core';
import type { Attrs } from '@tiptap/pm/model';
import { useState, type ReactNode } from 'react';

import { Dialog } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';

import { updateSelectedImage } from '../editing/insertion';
import { texts } from '../texts';
import { ContextRow } from './ContextRow';

/** Shares of the text width. */
const WIDTH_RATIOS = [0.1, 0.2, 0.3, 0.4, 0.5, 0.65, 0.8, 1];

interface ImageBarProps {
  editor: Editor;
  image: Attrs;
  textWidth: number;
}

export function ImageBar({ editor, image, textWidth }: ImageBarProps): ReactNode {
  const [description, setDescription] = useState<string | null>(null);
  const widths = WIDTH_RATIOS.map((ratio) => Math.floor(ratio * textWidth));
  const smallerWidth = widths.findLast((width) => width < Math.floor(image.width));
  const largerWidth = widths.find((width) => width > image.width);
  const resizeImage = (width = image.width): void => {
    editor.commands.command(
      updateSelectedImage({ width, height: (image.height * width) / image.width }),
    );
  };

  return (
    <ContextRow icon={imageIcon} label={texts.image.title}>
      <IconButton
        icon={smallerIcon}
        label={texts.image.smaller}
        isDisabled={!smallerWidth}
        onClick={() => resizeImage(smallerWidth)}
      />
      <IconButton
        icon={largerIcon}
        label={texts.image.larger}
        isDisabled={!largerWidth || !image.width}
        onClick={() => resizeImage(largerWidth)}
      />
      <IconButton
        icon={describeIcon}
        label={texts.image.describe}
        onClick={() => setDescription(image.label ?? '')}
      />
      <IconButton
        icon={deleteIcon}
        label={texts.image.delete}
        onClick={() => editor.commands.deleteSelection()}
      />
      {description !== null && (
        <Dialog
          title={texts.image.describe}
          confirmLabel={texts.apply}
          onCancel={() => setDescription(null)}
          onConfirm={() => {
            editor.commands.command(updateSelectedImage({ label: description.trim() || null }));
            setDescription(null);
          }}
        >
          <TextField
            label={texts.image.description}
            value={description}
            onChange={setDescription}
          />
        </Dialog>
      )}
    </ContextRow>
  );
}
