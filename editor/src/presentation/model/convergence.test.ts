import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { Presentation } from './Presentation';
import {
  addShape,
  addTable,
  deleteShape,
  duplicateShape,
  reorderShape,
  setShapeFrame,
} from './shapes';
import { addSlide, deleteSlide, duplicateSlide, moveSlide } from './slides';
import { computeGrid, deleteTrack, insertTrack } from './tables';
import { createClients, FRAME, LAYOUT } from './testPresentation';

const CLIENT_COUNT = 3;

/** Returns every edit that is possible on the slide and the shape that `choice` selects. */
function listEdits(presentation: Presentation, choice: number) {
  const pickItem = <Item>(items: Item[] = []) => items[choice % items.length];
  const slides = presentation.getSlides();
  const slide = pickItem(slides);
  const shape = pickItem(slide?.shapes);
  const table = shape?.table;
  const axis = choice % 5 < 2 ? 'rows' : 'columns';
  return [
    () => addSlide(presentation, LAYOUT, slide),
    () => presentation.undoManager.undo(),
    () => presentation.undoManager.redo(),
    slide && (() => moveSlide(presentation, slide, (choice >> 2) % slides.length)),
    slide && (() => duplicateSlide(presentation, slide)),
    slide && (() => deleteSlide(presentation, slide)),
    slide && (() => addShape(presentation, slide, 'rect')),
    slide && (() => addTable(presentation, slide, { rowCount: 2, columnCount: 2 })),
    shape && (() => setShapeFrame(presentation, shape, { ...FRAME, x: choice })),
    shape && (() => reorderShape(presentation, slide, shape, 0)),
    shape && (() => duplicateShape(presentation, slide, shape)),
    shape && (() => deleteShape(presentation, slide, shape)),
    shape?.text && (() => shape.text.get(0).get(0).insert(0, String(choice))),
    table && (() => insertTrack(presentation, table, axis, { index: 1, model: table[axis][0] })),
    table && (() => deleteTrack(presentation, table, axis, pickItem(table[axis]))),
  ].filter(Boolean);
}

function describeSlides(presentation: Presentation) {
  return presentation.getSlides().map((slide) => ({
    id: slide.id,
    shapes: slide.shapes.map(({ id, frame, text, table }) => ({
      id,
      frame,
      text: text?.toString(),
      cellIds: table && computeGrid(table).map((row) => row.map((cell) => cell.id)),
    })),
  }));
}

it('converges after random concurrent edits', () => {
  const step = fc.record({
    clientIndex: fc.nat(CLIENT_COUNT - 1),
    editChoice: fc.nat(999),
    targetChoice: fc.nat(999),
  });
  const rounds = fc.array(fc.array(step, { minLength: 6 }), { minLength: 3, maxLength: 5 });

  fc.assert(
    fc.property(rounds, (stepsByRound) => {
      const { clients, synchronize } = createClients(CLIENT_COUNT, 3);
      for (const steps of stepsByRound) {
        for (const { clientIndex, editChoice, targetChoice } of steps) {
          const edits = listEdits(clients[clientIndex], targetChoice);
          edits[editChoice % edits.length]();
        }
        synchronize();
        const [expected, ...others] = clients.map(describeSlides);
        expect(others).toEqual([expected, expected]);
      }
    }),
    { seed: 9, numRuns: 50 },
  );
});

it('keeps one copy of a slide that two people move at once', () => {
  const { clients, synchronize } = createClients(2, 3);

  clients.forEach((client, index) => moveSlide(client, client.getSlides()[0], index + 1));
  synchronize();

  expect(clients[0].getSlides()).toHaveLength(3);
});

it('keeps an edit of a slide that someone else moves', () => {
  const {
    clients: [mover, writer],
    synchronize,
  } = createClients(2, 3);

  moveSlide(mover, mover.getSlides()[0], 2);
  addShape(writer, writer.getSlides()[0], 'rect');
  synchronize();

  expect(mover.getSlides().map(({ shapes }) => shapes.length)).toEqual([1, 1, 2]);
});

it('does not revive a deleted slide that someone else moves', () => {
  const {
    clients: [mover, deleter],
    synchronize,
  } = createClients(2, 3);

  moveSlide(mover, mover.getSlides()[0], 2);
  deleteSlide(deleter, deleter.getSlides()[0]);
  synchronize();

  expect(mover.getSlides()).toHaveLength(2);
});

it('inserts between two slides that were added at the same position', () => {
  const { clients, synchronize } = createClients(2, 1);
  for (const client of clients) addSlide(client, LAYOUT, client.getSlides()[0]);
  synchronize();

  const slideId = addSlide(clients[0], LAYOUT, clients[0].getSlides()[1]);

  expect(clients[0].getSlides()[2].id).toBe(slideId);
});
