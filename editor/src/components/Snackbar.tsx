import { useEffect, type ReactNode } from 'react';
import { create } from 'zustand';

import styles from './Snackbar.module.css';

const DISPLAY_DURATION_MS = 5000;

interface SnackbarAction {
  label: string;
  onSelect: () => void;
}

interface Snackbar {
  message: string;
  action?: SnackbarAction;
}

const useSnackbarStore = create<{ snackbar: Snackbar | null }>(() => ({ snackbar: null }));

export function showSnackbar(message: string, action?: SnackbarAction): void {
  useSnackbarStore.setState({ snackbar: { message, action } });
}

function hideSnackbar(): void {
  useSnackbarStore.setState({ snackbar: null });
}

/** Shows `message` until `task` ends, unless another message is showing. */
export async function showProgressSnackbar<Result>(
  message: string,
  task: Promise<Result>,
): Promise<Result> {
  const snackbar = { message };
  if (!useSnackbarStore.getState().snackbar) useSnackbarStore.setState({ snackbar });
  try {
    return await task;
  } finally {
    if (useSnackbarStore.getState().snackbar === snackbar) hideSnackbar();
  }
}

export function SnackbarHost(): ReactNode {
  const snackbar = useSnackbarStore((state) => state.snackbar);
  useEffect(() => {
    if (!snackbar) return;
    const timer = setTimeout(hideSnackbar, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  if (!snackbar) return null;
  const { message, action } = snackbar;
  return (
    <div role="alert" className={styles.snackbar}>
      <span>{message}</span>
      {action && (
        <button
          type="button"
          onClick={() => {
            hideSnackbar();
            action.onSelect();
          }}
        >
          {action.label}
        </button>
      )}
    </div>
  );
}
