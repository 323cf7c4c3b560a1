import { useRef, type ReactNode } from 'react';
import type * as Y from 'yjs';

import type { TextStyle } from '../model/design';
import type { Shape } from '../model/snapshots';
import { TextBody } from '../text/TextBody';
import { useAutofit } from '../text/useAutofit';
import { useOverflowScale } from '../text/useOverflowScale';
import { texts } from '../texts';
import type { TextTarget } from '../viewStore';
import styles from './slide.module.css';
import { getTextAreaInset } from './textArea';

const PROMPTS: Record<string, string> = {
  title: texts.prompts.title,
  ctrTitle: texts.prompts.title,
  subTitle: texts.prompts.subtitle,
  body: texts.prompts.text,
  obj: texts.prompts.text,
  pic: texts.prompts.picture,
};

interface ShapeTextProps {
  shape: Shape;
  text: Y.XmlFragment;
  textStyle: TextStyle;
  isEditable: boolean;
  textTarget: TextTarget | null;
}

export function ShapeText(props: ShapeTextProps): ReactNode {
  const { shape, text, textStyle, isEditable, textTarget } = props;
  const { placeholderType = '', source } = shape.definition;
  const contentRef = useRef<HTMLDivElement>(null);
  useAutofit(isEditable ? shape : undefined, textStyle, contentRef);
  const shrinks = textStyle.autofit === 'shrinkText';
  const fontScale = useOverflowScale(contentRef, shape.fontScale ?? 1, shrinks);
  const prompt = source === 'textBox' ? texts.prompts.text : PROMPTS[placeholderType];
  const isUpsideDown = shape.frame.flipY !== (textStyle.direction === 'up');

  return (
    <div
      className={styles.textArea}
      data-anchor={textStyle.anchor}
      data-direction={textStyle.direction}
      data-autofit={textStyle.autofit}
      style={{ inset: getTextAreaInset(shape), rotate: isUpsideDown ? '180deg' : undefined }}
    >
      <TextBody
        text={text}
        textStyle={textStyle}
        fontScale={fontScale}
        prompt={isEditable ? prompt : undefined}
        textTarget={textTarget}
        contentRef={contentRef}
      />
    </div>
  );
}
