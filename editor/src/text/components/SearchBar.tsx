import closeIcon from '@material-design-icons/svg/filled/close.svg';
import nextIcon from '@material-design-icons/svg/filled/keyboard_arrow_down.svg';
import previousIcon from '@material-design-icons/svg/filled/keyboard_arrow_up.svg';
import { useEditorState, type Editor } from '@tiptap/react';
import { findNext, findPrev } from 'prosemirror-search';
import { useEffect, useState, type KeyboardEvent, type ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { showSnackbar } from '@/components/Snackbar';
import { useBackHandler } from '@/session/backNavigation';
import { useIsEditable } from '@/session/sessionContext';

import {
  getSearchProgress,
  replaceAllMatches,
  replaceSelectedMatch,
  runSearchCommand,
  setSearchQuery,
} from '../editing/search';
import { texts } from '../texts';
import styles from './bars.module.css';

const { search: labels } = texts;

export function SearchBar({ editor, onClose }: { editor: Editor; onClose: () => void }): ReactNode {
  const isEditable = useIsEditable();
  const [searchText, setSearchText] = useState('');
  const [replacement, setReplacement] = useState('');
  const { matchNumber, matchCount } = useEditorState({
    editor,
    selector: () => getSearchProgress(editor.state),
  });
  useEffect(() => setSearchQuery(editor, searchText), [editor, searchText]);

  const closeSearch = (): void => {
    setSearchQuery(editor, '');
    editor.commands.focus();
    onClose();
  };
  useBackHandler(closeSearch);

  const handleKeyDown = (event: KeyboardEvent): void => {
    if (event.key === 'Enter') runSearchCommand(editor, event.shiftKey ? findPrev : findNext);
    if (event.key === 'Escape') closeSearch();
  };
  const replaceAll = (): void => {
    if (matchCount === 0) return;
    replaceAllMatches(editor, replacement);
    showSnackbar(labels.replaced(matchCount));
  };

  return (
    <div role="search" className={styles.search}>
      <div className={styles.row}>
        <div className={styles.field}>
          <input
            autoFocus
            aria-label={labels.find}
            placeholder={labels.find}
            enterKeyHint="search"
            autoCorrect="off"
            value={searchText}
            onChange={(event) => setSearchText(event.target.value)}
            onKeyDown={handleKeyDown}
          />
          {searchText && <output>{labels.position(matchNumber, matchCount)}</output>}
        </div>
        <IconButton
          icon={previousIcon}
          label={labels.previous}
          isDisabled={matchCount === 0}
          onClick={() => runSearchCommand(editor, findPrev)}
        />
        <IconButton
          icon={nextIcon}
          label={labels.next}
          isDisabled={matchCount === 0}
          onClick={() => runSearchCommand(editor, findNext)}
        />
        <IconButton icon={closeIcon} label={labels.close} onClick={closeSearch} />
      </div>
      {isEditable && (
        <div className={styles.replaceRow}>
          <div className={styles.field}>
            <input
              aria-label={labels.replacement}
              placeholder={labels.replacement}
              autoCapitalize="none"
              value={replacement}
              onChange={(event) => setReplacement(event.target.value)}
              onKeyDown={handleKeyDown}
            />
          </div>
          <Chip label={labels.replace} onClick={() => replaceSelectedMatch(editor, replacement)} />
          <Chip label={labels.replaceAll} onClick={replaceAll} />
        </div>
      )}
    </div>
  );
}
