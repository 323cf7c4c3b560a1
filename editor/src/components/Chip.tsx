import type { ReactNode } from 'react';

import styles from './Chip.module.css';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  onClick: () => void;
  isSelected?: boolean;
  icon?: string;
  trailingIcon?: string;
}

export function Chip({ label, onClick, isSelected, icon, trailingIcon }: ChipProps): ReactNode {
  return (
    <button
      type="button"
      className={styles.target}
      aria-pressed={isSelected}
      onMouseDown={(event) => event.preventDefault()}
      onClick={() => onClick()}
    >
      <span className={styles.chip}>
        {icon && <Icon source={icon} size={18} />}
        {label}
        {trailingIcon && <Icon source={trailingIcon} size={18} />}
      </span>
    </button>
  );
}
