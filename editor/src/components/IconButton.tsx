import type { ReactNode } from 'react';

import { Icon } from './Icon';
import styles from './IconButton.module.css';

interface IconButtonProps {
  icon: string;
  label: string;
  onClick: () => void;
  /** Makes the button a toggle. */
  isActive?: boolean;
  isDisabled?: boolean;
  /** A CSS colour, shown as a bar below the icon. */
  indicatorColor?: string;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, onClick, isActive, isDisabled, indicatorColor } = props;
  return (
    <button
      type="button"
      className={styles.button}
      title={label}
      aria-label={label}
      aria-pressed={isActive}
      disabled={isDisabled}
      // Taking the focus would close the keyboard and drop the selection.
      onMouseDown={(event) => event.preventDefault()}
      onClick={() => onClick()}
    >
      <Icon source={icon} />
      {indicatorColor && (
        <span className={styles.indicator} style={{ background: indicatorColor }} />
      )}
    </button>
  );
}
