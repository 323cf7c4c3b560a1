import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { BottomSheet, SheetSection } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Stepper } from '@/components/Stepper';

import { ShapeGraphic } from '../graphics/ShapeGraphic';
import type { ShapeTemplate } from '../model/design';
import { addShape, addTable, getTemplate } from '../model/shapes';
import type { Slide } from '../model/snapshots';
import { usePresentation } from '../presentationContext';
import { texts } from '../texts';
import { closeSheet, selectShape } from '../viewStore';
import styles from './sheets.module.css';

const PREVIEW_SIZE = 36;
const ROW_COUNTS = range(1, 13);
const COLUMN_COUNTS = range(1, 9);

export function NewShapeSheet({ slide }: { slide: Slide }): ReactNode {
  const presentation = usePresentation();
  const insertShape = (source: string) => {
    closeSheet();
    selectShape(addShape(presentation, slide, source));
  };
  return (
    <BottomSheet title={texts.addShape} onClose={closeSheet}>
      <div className={styles.shapes}>
        {Object.entries(texts.shapeTemplates).map(([source, label]) => (
          <button key={source} type="button" aria-label={label} onClick={() => insertShape(source)}>
            <ShapePreview slide={slide} template={getTemplate(presentation, slide, source)} />
          </button>
        ))}
      </div>
    </BottomSheet>
  );
}

function ShapePreview({ slide, template }: { slide: Slide; template: ShapeTemplate }): ReactNode {
  const height = (PREVIEW_SIZE * template.frame.height) / template.frame.width;
  const frame = { ...template.frame, width: PREVIEW_SIZE, height };
  return (
    <div className={styles.shapePreview} style={{ width: PREVIEW_SIZE, height }}>
      <ShapeGraphic
        layoutId={slide.layoutId}
        backdrop={slide.backdrop}
        shape={template}
        frame={frame}
      />
    </div>
  );
}

export function NewTableSheet({ slide }: { slide: Slide }): ReactNode {
  const presentation = usePresentation();
  const [rowCount, setRowCount] = useState(3);
  const [columnCount, setColumnCount] = useState(3);
  const insertTable = () => {
    closeSheet();
    selectShape(addTable(presentation, slide, { rowCount, columnCount }));
  };
  return (
    <BottomSheet title={texts.addTable} onClose={closeSheet}>
      <div className={styles.tableForm}>
        <SheetSection label={texts.rows}>
          <Stepper label={texts.rows} value={rowCount} steps={ROW_COUNTS} onChange={setRowCount} />
        </SheetSection>
        <SheetSection label={texts.columns}>
          <Stepper
            label={texts.columns}
            value={columnCount}
            steps={COLUMN_COUNTS}
            onChange={setColumnCount}
          />
        </SheetSection>
        <Button label={texts.insert} onClick={insertTable} />
      </div>
    </BottomSheet>
  );
}
