import backIcon from '@material-design-icons/svg/filled/arrow_back.svg';
import forwardIcon from '@material-design-icons/svg/filled/arrow_forward.svg';
import pasteIcon from '@material-design-icons/svg/filled/content_paste.svg';
import deleteIcon from '@material-design-icons/svg/filled/delete.svg';
import duplicateIcon from '@material-design-icons/svg/filled/library_add.svg';
import paletteIcon from '@material-design-icons/svg/filled/palette.svg';
import hiddenIcon from '@material-design-icons/svg/filled/visibility_off.svg';
import type { ReactNode } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { ColorPicker } from '@/components/ColorPicker';
import { MenuSheet, type MenuItem } from '@/components/MenuSheet';

import { deleteSlide, duplicateSlide, moveSlide } from '../model/slides';
import type { Slide } from '../model/snapshots';
import { usePresentation, useSlides } from '../presentationContext';
import { texts } from '../texts';
import { offerUndo } from '../useHistory';
import { hasCopiedShape, useShapeActions } from '../useShapeActions';
import { closeSheet, openSheet, selectSlide } from '../viewStore';

export function SlideMenuSheet({ slide }: { slide: Slide }): ReactNode {
  const presentation = usePresentation();
  const slides = useSlides();
  const { pasteShape } = useShapeActions(slide);
  const slideIndex = slides.indexOf(slide);
  const items: MenuItem[] = [
    ...(hasCopiedShape() ? [{ icon: pasteIcon, label: texts.paste, onSelect: pasteShape }] : []),
    { icon: paletteIcon, label: texts.background, onSelect: () => openSheet('background') },
    {
      icon: duplicateIcon,
      label: texts.duplicateSlide,
      onSelect: () => selectSlide(duplicateSlide(presentation, slide)),
    },
    {
      icon: backIcon,
      label: texts.moveSlideEarlier,
      isDisabled: slideIndex === 0,
      onSelect: () => moveSlide(presentation, slide, slideIndex - 1),
    },
    {
      icon: forwardIcon,
      label: texts.moveSlideLater,
      isDisabled: slideIndex === slides.length - 1,
      onSelect: () => moveSlide(presentation, slide, slideIndex + 1),
    },
    {
      icon: hiddenIcon,
      label: texts.skipSlide,
      isSelected: slide.isHidden ?? false,
      onSelect: () => presentation.updateRecord(slide.record, { isHidden: !slide.isHidden }),
    },
    {
      icon: deleteIcon,
      label: texts.deleteSlide,
      isDestructive: true,
      onSelect: () => {
        deleteSlide(presentation, slide);
        offerUndo(presentation, texts.slideDeleted);
      },
    },
  ];
  return <MenuSheet title={texts.slideLabel(slideIndex + 1)} items={items} onClose={closeSheet} />;
}

export function BackgroundSheet({ slide }: { slide: Slide }): ReactNode {
  const presentation = usePresentation();
  const setBackground = (color: string | null) => {
    presentation.updateRecord(slide.record, { background: color ?? undefined });
    closeSheet();
  };
  return (
    <BottomSheet title={texts.background} onClose={closeSheet}>
      <ColorPicker
        value={slide.background ?? null}
        resetLabel={texts.originalBackground}
        onChange={setBackground}
      />
    </BottomSheet>
  );
}
