import notesIcon from '@material-design-icons/svg/filled/speaker_notes.svg';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';

import { texts } from '../texts';
import { useViewStore } from '../viewStore';

export function NotesButton(): ReactNode {
  const areNotesOpen = useViewStore((state) => state.areNotesOpen);
  return (
    <IconButton
      icon={notesIcon}
      label={texts.notes}
      isActive={areNotesOpen}
      onClick={() => useViewStore.setState({ areNotesOpen: !areNotesOpen })}
    />
  );
}
