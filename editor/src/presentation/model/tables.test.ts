import { expect, it } from 'vitest';

import type { Presentation } from './Presentation';
import { addTable } from './shapes';
import { computeGrid, deleteTrack, insertTrack, type Axis } from './tables';
import { createClients } from './testPresentation';

function createTableClients() {
  const { clients, synchronize } = createClients(2, 1);
  addTable(clients[0], clients[0].getSlides()[0], { rowCount: 2, columnCount: 2 });
  synchronize();
  return { writer: clients[0], coEditor: clients[1], synchronize };
}

function getTable(client: Presentation) {
  return client.getSlides()[0].shapes[1].table;
}

function appendTrack(client: Presentation, axis: Axis) {
  const table = getTable(client);
  insertTrack(client, table, axis, { index: table[axis].length, model: table[axis][0] });
}

function deleteFirstTrack(client: Presentation, axis: Axis) {
  const table = getTable(client);
  deleteTrack(client, table, axis, table[axis][0]);
}

function typeText(client: Presentation, rowIndex: number, columnIndex: number) {
  computeGrid(getTable(client))[rowIndex][columnIndex].cell.text.get(0).get(0).insert(0, 'Lava');
}

function readCellTexts(client: Presentation) {
  return computeGrid(getTable(client)).map((row) =>
    row.map(({ cell }) => String(cell?.text.get(0).get(0) ?? '')),
  );
}

it("keeps text in a new column when a co-editor deletes the text's row", () => {
  const { writer, coEditor, synchronize } = createTableClients();

  appendTrack(writer, 'columns');
  typeText(writer, 0, 2);
  deleteFirstTrack(coEditor, 'rows');
  synchronize();

  expect(readCellTexts(writer)[0]).toEqual(['', '', 'Lava']);
});

it("keeps text in a new row when a co-editor deletes the text's column", () => {
  const { writer, coEditor, synchronize } = createTableClients();

  appendTrack(writer, 'rows');
  typeText(writer, 2, 0);
  deleteFirstTrack(coEditor, 'columns');
  synchronize();

  expect(readCellTexts(writer)[2]).toEqual(['Lava', '']);
});

it("keeps text in a new column when a co-editor undoes the insertion of the text's row", () => {
  const { writer, coEditor, synchronize } = createTableClients();
  appendTrack(coEditor, 'rows');
  synchronize();
  appendTrack(writer, 'columns');
  typeText(writer, 2, 2);
  synchronize();

  coEditor.undoManager.undo();

  expect(readCellTexts(coEditor)[2]).toEqual(['', '', 'Lava']);
});

it('deletes a row whose cell in a concurrently inserted column is empty', () => {
  const { writer, coEditor, synchronize } = createTableClients();

  appendTrack(writer, 'columns');
  deleteFirstTrack(coEditor, 'rows');
  synchronize();

  expect(readCellTexts(writer)).toEqual([['', '', '']]);
});

it('shows a deleted row again when its text arrives after its cell', () => {
  const { writer, coEditor, synchronize } = createTableClients();
  appendTrack(writer, 'columns');
  const { text } = computeGrid(getTable(writer))[0][2].cell;
  deleteFirstTrack(coEditor, 'rows');
  synchronize();
  expect(getTable(coEditor).rows).toHaveLength(1);

  text.get(0).get(0).insert(0, 'Lava');
  synchronize();

  expect(readCellTexts(coEditor)[0]).toEqual(['', '', 'Lava']);
});
