import checkIcon from '@material-design-icons/svg/filled/check.svg';
import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';

import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import styles from './MenuSheet.module.css';

export interface MenuItem {
  label: string;
  onSelect: () => void;
  icon?: string;
  /** A second line, such as the reason why the item is disabled. */
  description?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
}

/** A sheet of actions. It closes before `onSelect` runs, so that the action can take the focus. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  const selectItem = (item: MenuItem): void => {
    flushSync(onClose);
    item.onSelect();
  };
  return (
    <BottomSheet title={title} onClose={onClose}>
      {items.map((item, index) => (
        <MenuRow key={index} {...item} onSelect={() => selectItem(item)} />
      ))}
    </BottomSheet>
  );
}

export function MenuRow(item: MenuItem): ReactNode {
  return (
    <button
      type="button"
      className={styles.row}
      data-destructive={item.isDestructive}
      aria-pressed={item.isSelected}
      disabled={item.isDisabled}
      onClick={() => item.onSelect()}
    >
      {item.icon && (
        <span className={styles.tile}>
          <Icon source={item.icon} size={20} />
        </span>
      )}
      <span className={styles.label}>
        {item.label}
        {item.description && <span className={styles.description}>{item.description}</span>}
      </span>
      {item.isSelected && <Icon source={checkIcon} />}
    </button>
  );
}
