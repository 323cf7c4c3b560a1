import savedIcon from '@material-design-icons/svg/filled/cloud_done.svg';
import reconnectingIcon from '@material-design-icons/svg/filled/cloud_off.svg';
import savingIcon from '@material-design-icons/svg/filled/sync.svg';
import readOnlyIcon from '@material-design-icons/svg/filled/visibility.svg';
import type { ReactNode } from 'react';

import { commonTexts } from '@/localization/commonTexts';
import { useSessionState } from '@/session/sessionContext';
import type { SessionState } from '@/session/sessionStore';

import { Icon } from './Icon';
import styles from './SaveState.module.css';

const ICONS = {
  saved: savedIcon,
  saving: savingIcon,
  reconnecting: reconnectingIcon,
  readOnly: readOnlyIcon,
};

function selectSaveState(state: SessionState): keyof typeof ICONS {
  if (state.isReconnecting) return 'reconnecting';
  if (state.access !== 'edit') return 'readOnly';
  return state.hasUnsentEdits ? 'saving' : 'saved';
}

export function SaveState(): ReactNode {
  const saveState = useSessionState(selectSaveState);
  return (
    <div className={styles.saveState} data-save-state={saveState}>
      <Icon source={ICONS[saveState]} size={14} />
      <span className={styles.label}>{commonTexts.saveStates[saveState]}</span>
    </div>
  );
}
