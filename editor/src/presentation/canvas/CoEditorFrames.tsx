import type { ReactNode } from 'react';

import type { Participant } from '@/session/presence';
import { useCoEditors } from '@/session/useCoEditors';

import type { Shape, Slide } from '../model/snapshots';
import { getFrameStyle } from '../slide/frameStyle';
import type { PresenceFields } from '../viewStore';
import styles from './canvas.module.css';
import { useVisibleFrame } from './useVisibleFrame';

/** Outlines each shape of `slide` that a co-editor has selected. */
export function CoEditorFrames({ slide }: { slide: Slide }): ReactNode {
  return useCoEditors<PresenceFields>().map(({ clientId, user, slideId, shapeId }) => {
    const shape = slideId === slide.id && slide.shapes.find(({ id }) => id === shapeId);
    return shape && <CoEditorFrame key={clientId} shape={shape} user={user} />;
  });
}

function CoEditorFrame({ shape, user }: { shape: Shape; user: Participant }): ReactNode {
  const frameStyle = getFrameStyle(useVisibleFrame(shape));
  return (
    <div className={styles.selection} style={{ ...frameStyle, outlineColor: user.color }}>
      <span className={styles.name} style={{ background: user.color }}>
        {user.name.split(' ')[0]}
      </span>
    </div>
  );
}
