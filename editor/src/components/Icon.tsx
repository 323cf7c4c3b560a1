import type { ReactNode } from 'react';

import styles from './Icon.module.css';

interface IconProps {
  /** An SVG file imported from `@material-design-icons/svg`. */
  source: string;
  size?: number;
}

/** Draws an icon in the current text colour. */
export function Icon({ source, size = 24 }: IconProps): ReactNode {
  const maskImage = `url("${source}")`;
  return (
    <span
      aria-hidden
      className={styles.icon}
      style={{ width: size, height: size, maskImage, WebkitMaskImage: maskImage }}
    />
  );
}
