import type { CSSProperties } from 'react';

import type { Frame } from '../model/design';

export function getFrameStyle({ x, y, width, height, rotation }: Frame): CSSProperties {
  const transform = `translate(${x}px, ${y}px) rotate(${rotation}deg)`;
  return { position: 'absolute', top: 0, left: 0, width, height, transform };
}
