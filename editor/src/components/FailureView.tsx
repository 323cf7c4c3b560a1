import errorIcon from '@material-design-icons/svg/outlined/error_outline.svg';
import type { ReactNode } from 'react';

import { commonTexts } from '@/localization/commonTexts';
import { sendToApp } from '@/session/bridge';
import { useEditorSession } from '@/session/sessionContext';
import type { Failure } from '@/session/sessionStore';

import { Button } from './Button';
import { EditorHeader } from './EditorHeader';
import styles from './FailureView.module.css';
import { Icon } from './Icon';

const RETRYABLE_FAILURES: Failure[] = [
  'crashed',
  'document_full',
  'unreachable',
  'update_too_large',
];

export function FailureView({ failure }: { failure: Failure }): ReactNode {
  const { mode } = useEditorSession();
  const reloadPage = (): void => {
    if (mode === 'public') location.reload();
    else sendToApp({ type: 'reload' });
  };
  return (
    <div className={styles.page}>
      <EditorHeader />
      <div role="alert" className={styles.message}>
        <span className={styles.icon}>
          <Icon source={errorIcon} size={40} />
        </span>
        <h2>{commonTexts.failureTitle}</h2>
        <p>{commonTexts.failures[failure]}</p>
        {RETRYABLE_FAILURES.includes(failure) && (
          <Button label={commonTexts.retry} onClick={reloadPage} />
        )}
      </div>
    </div>
  );
}
