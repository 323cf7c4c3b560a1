import { uniqBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { commonTexts } from '@/localization/commonTexts';
import { createParticipant, type Participant } from '@/session/presence';
import { useEditorSession } from '@/session/sessionContext';
import { useCoEditors } from '@/session/useCoEditors';

import { BottomSheet } from './BottomSheet';
import styles from './Participants.module.css';

const MAX_AVATAR_COUNT = 2;

/** The co-editors' avatars. A tap lists everyone by name. */
export function Participants(): ReactNode {
  const { user } = useEditorSession().config;
  const [isListOpen, setIsListOpen] = useState(false);
  const participants = uniqBy(
    useCoEditors().map((coEditor) => coEditor.user),
    (participant) => participant.id,
  ).filter((participant) => participant.id !== user?.id);
  if (!user || participants.length === 0) return null;

  const avatarCount = participants.length > MAX_AVATAR_COUNT ? 1 : participants.length;
  const hiddenCount = participants.length - avatarCount;
  const names = participants.map((participant) => participant.name).join(', ');
  return (
    <>
      <button
        type="button"
        className={styles.stack}
        aria-label={`${commonTexts.participants}: ${names}`}
        onClick={() => setIsListOpen(true)}
      >
        {participants.slice(0, avatarCount).map((participant) => (
          <Avatar key={participant.id} participant={participant} />
        ))}
        {hiddenCount > 0 && <span className={styles.avatar}>+{hiddenCount}</span>}
      </button>
      {isListOpen && (
        <BottomSheet title={commonTexts.participants} onClose={() => setIsListOpen(false)}>
          <ul className={styles.list}>
            {[createParticipant(user), ...participants].map((participant) => (
              <li key={participant.id}>
                <Avatar participant={participant} />
                {participant.id === user.id ? commonTexts.ownName(user.name) : participant.name}
              </li>
            ))}
          </ul>
        </BottomSheet>
      )}
    </>
  );
}

function Avatar({ participant }: { participant: Participant }): ReactNode {
  const initials = participant.name.split(/\s+/).map((word) => [...word][0]);
  return (
    <span aria-hidden className={styles.avatar} style={{ background: participant.color }}>
      {initials[0]}
      {initials.slice(1).at(-1)}
    </span>
  );
}
