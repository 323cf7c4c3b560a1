import type { ReactNode } from 'react';

import { BottomSheet, SheetSection } from '@/components/BottomSheet';
import { ColorPicker } from '@/components/ColorPicker';
import { Stepper } from '@/components/Stepper';

import { NO_FILL } from '../model/design';
import { getAppearance } from '../model/shapes';
import type { Shape } from '../model/snapshots';
import { usePresentation } from '../presentationContext';
import { texts } from '../texts';
import { closeSheet, useViewStore } from '../viewStore';

const OUTLINE_WIDTHS = [0.5, 1, 2, 3, 4, 6, 8, 12, 16];
const DEFAULT_OUTLINE_COLOR = '#000000';

/** Fills the shape, the table cell that is being edited, or every cell of a selected table. */
export function FillSheet({ shape }: { shape: Shape }): ReactNode {
  const presentation = usePresentation();
  const cellId = useViewStore((state) => state.textTarget?.cellId);
  const cells = [...(shape.table?.cells.values() ?? [])].filter(
    ({ id }) => !cellId || id === cellId,
  );
  const fill = shape.table ? (cells[0]?.fill ?? '') : getAppearance(shape).fill;
  const setFill = (color: string | null) => {
    presentation.applyEdit(() => {
      for (const { record } of shape.table ? cells : [shape]) record.set('fill', color ?? NO_FILL);
    });
    closeSheet();
  };
  return (
    <BottomSheet title={texts.fill} onClose={closeSheet}>
      <ColorPicker value={toPickerValue(fill)} resetLabel={texts.noFill} onChange={setFill} />
    </BottomSheet>
  );
}

export function OutlineSheet({ shape }: { shape: Shape }): ReactNode {
  const presentation = usePresentation();
  const { outlineColor, outlineWidth } = getAppearance(shape);
  const hasOutline = outlineColor !== NO_FILL;
  const setColor = (color: string | null) =>
    presentation.updateRecord(shape.record, {
      outlineColor: color ?? NO_FILL,
      ...(!hasOutline && { outlineWidth: Math.max(outlineWidth, 2) }),
    });
  const setWidth = (width: number) =>
    presentation.updateRecord(shape.record, {
      outlineWidth: width,
      ...(!hasOutline && { outlineColor: DEFAULT_OUTLINE_COLOR }),
    });
  return (
    <BottomSheet title={texts.outline} onClose={closeSheet}>
      <ColorPicker
        value={toPickerValue(outlineColor)}
        resetLabel={shape.definition.kind === 'line' ? undefined : texts.noOutline}
        onChange={setColor}
      />
      <SheetSection label={texts.outlineWidth}>
        <Stepper
          label={texts.outlineWidth}
          value={outlineWidth}
          steps={OUTLINE_WIDTHS}
          onChange={setWidth}
        />
      </SheetSection>
    </BottomSheet>
  );
}

function toPickerValue(color: string): string | null {
  return color === NO_FILL ? null : color;
}
