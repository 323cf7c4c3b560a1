import presentIcon from '@material-design-icons/svg/filled/play_arrow.svg';
import presentFromStartIcon from '@material-design-icons/svg/filled/slideshow.svg';
import { useState, type ReactNode } from 'react';

import { EditorLayout } from '@/components/EditorLayout';
import { IconButton } from '@/components/IconButton';
import { useKeyBindings } from '@/components/useKeyBindings';
import { useEditorSession, useIsEditable } from '@/session/sessionContext';

import { Canvas } from './canvas/Canvas';
import { EditingShortcuts } from './EditingShortcuts';
import { EmptyState } from './EmptyState';
import { Notes } from './notes/Notes';
import { usePresentation, useSlides } from './presentationContext';
import styles from './PresentationEditor.module.css';
import { SlideShow } from './presenting/SlideShow';
import { Sheets } from './sheets/Sheets';
import { SlideStrip } from './strip/SlideStrip';
import { texts } from './texts';
import { EditingToolbar } from './toolbars/EditingToolbar';
import { NotesButton } from './toolbars/NotesButton';
import { ViewingToolbar } from './toolbars/ViewingToolbar';
import { useHistory } from './useHistory';
import { useIsWideScreen } from './useIsWideScreen';
import { useSelection } from './useSelection';
import { selectSlide, selectSlideAt, useViewStore } from './viewStore';

export function PresentationEditor(): ReactNode {
  const { mode } = useEditorSession();
  const presentation = usePresentation();
  const isEditable = useIsEditable();
  const isWideScreen = useIsWideScreen();
  const history = useHistory();
  const slides = useSlides();
  const { slide, slideIndex, shape } = useSelection(slides);
  const isEditingText = useViewStore((state) => state.textTarget !== null);
  const areNotesOpen = useViewStore((state) => state.areNotesOpen);
  const [isPresenting, setIsPresenting] = useState(false);

  const presentFrom = (firstSlide = slide) => {
    if (firstSlide) selectSlide(firstSlide.id);
    setIsPresenting(firstSlide !== undefined);
  };
  const presentFromStart = () => presentFrom(slides.find(({ isHidden }) => !isHidden));

  useKeyBindings((target) => {
    if (shape || target.closest('dialog, [contenteditable]')) return {};
    const showNext = () => selectSlideAt(presentation, slideIndex + 1);
    const showPrevious = () => selectSlideAt(presentation, slideIndex - 1);
    return {
      F5: presentFromStart,
      ArrowRight: showNext,
      ArrowDown: showNext,
      ArrowLeft: showPrevious,
      ArrowUp: showPrevious,
    };
  });

  const presentButton = slide && (
    <IconButton icon={presentIcon} label={texts.present} onClick={presentFrom} />
  );
  const menuItems = slide && [
    { icon: presentFromStartIcon, label: texts.presentFromStart, onSelect: presentFromStart },
  ];
  const strip = slide && (
    <SlideStrip slides={slides} currentSlide={slide} direction={isWideScreen ? 'column' : 'row'} />
  );
  const footer = slide && (
    <>
      {/* The keyboard leaves a phone no room for the strip. */}
      {!isWideScreen && <div hidden={isEditingText}>{strip}</div>}
      {isEditable ? (
        <EditingToolbar slide={slide} shape={shape} />
      ) : (
        <ViewingToolbar slideIndex={slideIndex}>
          {mode === 'public' ? presentButton : <NotesButton />}
        </ViewingToolbar>
      )}
    </>
  );

  return (
    <EditorLayout
      history={history}
      headerActions={presentButton}
      menuItems={menuItems}
      footer={footer}
    >
      <div className={styles.workspace}>
        {isWideScreen && strip}
        <div className={styles.slideArea}>
          {slide ? (
            <Canvas slide={slide} slideIndex={slideIndex} selectedShape={shape} />
          ) : (
            <EmptyState />
          )}
          {areNotesOpen && !isEditingText && slide?.notes && (
            <Notes text={slide.notes} isEditable={isEditable} />
          )}
        </div>
      </div>
      {isEditable && <Sheets slide={slide} shape={shape} />}
      {isEditable && slide && <EditingShortcuts slide={slide} shape={shape} />}
      {isPresenting && slide && <SlideShow slide={slide} onClose={() => setIsPresenting(false)} />}
    </EditorLayout>
  );
}
