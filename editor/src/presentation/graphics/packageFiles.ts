/** Assembles the input of pptx-renderer from the parts that the server sent. */
import type { PptxFiles } from '@aiden0z/pptx-renderer';
import { escape } from 'es-toolkit';

import type { RelatedParts, XmlPart } from '../model/design';
import { prepareChart } from './chartMarkup';
import { prepareDrawing } from './drawingMarkup';
import { METAFILE_NAME } from './loadImage';

export const MEDIA_DIRECTORY = 'ppt/media/';
export const SLIDE_PART = 'ppt/slides/slide1.xml';
const RELATIONSHIP_TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export function createPackageFiles(parts: RelatedParts): PptxFiles {
  const entries = Object.entries(parts);
  const selectParts = (kind: string, prepareXml = prepareDrawing) =>
    new Map(
      entries.flatMap(([name, part]) => (part.kind === kind ? [[name, prepareXml(part.xml)]] : [])),
    );
  const relationships = new Map(
    entries.map(([name, part]) => [
      name.replace(/[^/]+$/, '_rels/$&.rels'),
      serializeRelationships(part.relationships),
    ]),
  );
  return {
    contentTypes: '',
    presentation: '<presentation><sldIdLst><sldId id="slide"/></sldIdLst></presentation>',
    presentationRels: serializeRelationships([{ id: 'slide', kind: 'slide', target: SLIDE_PART }]),
    slides: selectParts('slide'),
    slideLayouts: selectParts('slideLayout'),
    slideMasters: selectParts('slideMaster'),
    themes: selectParts('theme'),
    themeOverrides: selectParts('themeOverride'),
    charts: selectParts('chart', prepareChart),
    chartStyles: selectParts('chartStyle'),
    chartColors: selectParts('chartColorStyle'),
    diagramDrawings: selectParts('diagramDrawing'),
    slideRels: relationships,
    slideLayoutRels: relationships,
    slideMasterRels: relationships,
    chartRels: relationships,
    media: new Map(),
  };
}

/** Returns the part named `partName` and all parts that it relates to. */
export function collectRelatedParts(parts: RelatedParts, partName: string): RelatedParts {
  const collectedParts: RelatedParts = {};
  const names = new Set([partName]);
  for (const name of names) {
    const part = parts[name];
    if (!part) continue;
    collectedParts[name] = part;
    for (const { target } of part.relationships) names.add(target);
  }
  return collectedParts;
}

function serializeRelationships(relationships: XmlPart['relationships']): string {
  const elements = relationships.map(({ id, kind, target }) => {
    const path =
      kind === 'image' ? MEDIA_DIRECTORY + target.replace(METAFILE_NAME, '$&.svg') : target;
    const type = `${RELATIONSHIP_TYPES}/${kind}`;
    return `<Relationship Id="${escape(id)}" Type="${escape(type)}" Target="/${escape(path)}"/>`;
  });
  return `<Relationships>${elements.join('')}</Relationships>`;
}
