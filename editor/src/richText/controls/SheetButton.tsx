import { useState, type ReactNode } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { IconButton } from '@/components/IconButton';
import { MenuSheet, type MenuItem } from '@/components/MenuSheet';

interface SheetButtonProps {
  icon: string;
  /** Names both the button and its sheet. */
  label: string;
  indicatorColor?: string;
  children: ReactNode;
}

/** A toolbar button that opens a sheet of controls. */
export function SheetButton({ children, ...buttonProps }: SheetButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton {...buttonProps} onClick={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={buttonProps.label} onClose={() => setIsOpen(false)}>
          {children}
        </BottomSheet>
      )}
    </>
  );
}

/** A toolbar button that opens a menu. */
export function MenuButton(props: { icon: string; label: string; items: MenuItem[] }): ReactNode {
  const { icon, label, items } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} onClick={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title={label} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
