import type { ReactNode } from 'react';

import styles from './Button.module.css';
import { Icon } from './Icon';

interface ButtonProps {
  label: string;
  /** Without it, the button submits its form. */
  onClick?: () => void;
  icon?: string;
  variant?: 'primary' | 'secondary' | 'destructive';
  isDisabled?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onClick, icon, variant = 'primary', isDisabled } = props;
  return (
    <button
      type={onClick ? 'button' : 'submit'}
      className={styles.button}
      data-variant={variant}
      disabled={isDisabled}
      onClick={() => onClick?.()}
    >
      {icon && <Icon source={icon} size={20} />}
      {label}
    </button>
  );
}
