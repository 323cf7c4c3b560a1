import * as Y from 'yjs';

import type { Design, Frame, Layout, ShapeKind, ShapeTemplate } from './design';
import { Presentation } from './Presentation';
import { addSlide } from './slides';

export const FRAME: Frame = {
  x: 100,
  y: 100,
  width: 200,
  height: 100,
  rotation: 0,
  flipX: false,
  flipY: false,
};

function createTemplate(source: string, kind: ShapeKind): ShapeTemplate {
  const appearance = { fill: 'none', outlineColor: 'none', outlineWidth: 1 };
  return { definition: { source, kind, appearance }, frame: FRAME };
}

export const LAYOUT: Layout = {
  id: 'layout',
  name: 'Title',
  backdrop: { xml: '<sld/>', relationships: [], parts: {} },
  placeholders: [createTemplate('layout#0', 'shape')],
  templateSetId: 'default',
};

const TEMPLATES = [
  createTemplate('rect', 'shape'),
  createTemplate('table', 'table'),
  createTemplate('picture', 'picture'),
];

const DESIGN: Design = {
  width: 1280,
  height: 720,
  firstSlideNumber: 1,
  layouts: [LAYOUT],
  parts: {},
  templateSets: { default: TEMPLATES },
  textStyles: [],
};

/** Returns editors of one presentation that see each other's edits only after `synchronize`. */
export function createClients(clientCount: number, slideCount: number) {
  const imported = new Y.Doc();
  imported.clientID = 0;
  for (const [key, value] of Object.entries(DESIGN)) imported.getMap('design').set(key, value);
  const importer = new Presentation(imported);
  for (let index = 0; index < slideCount; index++) addSlide(importer, LAYOUT);

  const documents = Array.from({ length: clientCount }, (_, index) => {
    const document = new Y.Doc();
    document.clientID = index + 1;
    Y.applyUpdate(document, Y.encodeStateAsUpdate(imported));
    return document;
  });
  const synchronize = () => {
    const updates = documents.map((document) => Y.encodeStateAsUpdate(document));
    for (const document of documents) {
      for (const update of updates) Y.applyUpdate(document, update, 'server');
    }
  };
  return { clients: documents.map((document) => new Presentation(document)), synchronize };
}
