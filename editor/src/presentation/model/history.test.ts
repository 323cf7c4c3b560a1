import { expect, it } from 'vitest';

import { addShape } from './shapes';
import { addSlide, deleteSlide } from './slides';
import { createClients, LAYOUT } from './testPresentation';

it("undoes only the user's own edit", () => {
  const { clients, synchronize } = createClients(2, 1);
  const [, coEditorShapeId] = clients.map((client) =>
    addShape(client, client.getSlides()[0], 'rect'),
  );
  synchronize();

  clients[0].undoManager.undo();

  expect(clients[0].getSlides()[0].shapes.map(({ id }) => id)).toEqual([
    'layout#0',
    coEditorShapeId,
  ]);
});

it('undoes the creation of a slide', () => {
  const [client] = createClients(1, 0).clients;
  addSlide(client, LAYOUT);

  client.undoManager.undo();

  expect(client.getSlides()).toEqual([]);
});

it('does not undo the creation of a slide on which a co-editor has worked', () => {
  const {
    clients: [creator, coEditor],
    synchronize,
  } = createClients(2, 0);
  addSlide(creator, LAYOUT);
  synchronize();
  addShape(coEditor, coEditor.getSlides()[0], 'rect');
  synchronize();

  creator.undoManager.undo();

  expect(creator.getSlides()[0].shapes).toHaveLength(2);
});

it('restores a deleted slide with its text for everyone', () => {
  const {
    clients: [deleter, coEditor],
    synchronize,
  } = createClients(2, 1);
  coEditor.getSlides()[0].shapes[0].text.get(0).get(0).insert(0, 'Lava');
  synchronize();
  deleteSlide(deleter, deleter.getSlides()[0]);
  synchronize();

  deleter.undoManager.undo();
  synchronize();

  expect(String(coEditor.getSlides()[0].shapes[0].text)).toBe('<paragraph>Lava</paragraph>');
});
