import { sumBy } from 'es-toolkit';

import type { User } from '@/infrastructure/api/generated/schema';

import type { FakeApi } from './createFakeApi';

const TRIANGLE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300"><rect width="400" height="300" fill="#1C2A4E"/><path d="M80 240h240L80 60z" fill="none" stroke="#4DABF7" stroke-width="6"/></svg>`;

export function addSampleContent(api: FakeApi): void {
  Object.values(api.users).forEach((user) => addSampleFiles(api, user));
  // A feature's handlers can bring sample content of their own.
  for (const feature of Object.values(api)) {
    (feature as { addSampleContent?: () => void } | undefined)?.addSampleContent?.();
  }
}

function addSampleFiles({ addNode }: FakeApi, user: User): void {
  const parentId = user.rootNodeId;
  const folder = addNode({ parentId, name: 'Mathematik 8b', kind: 'folder' });
  const document = { parentId, kind: 'officeDoc' } as const;
  const files = [
    addNode({
      parentId: folder.id,
      name: 'Satz des Pythagoras.txt',
      tags: ['algebra'],
      content: 'Im rechtwinkligen Dreieck gilt: a² + b² = c².\n',
    }),
    addNode({ parentId: folder.id, name: 'Dreieck.svg', content: TRIANGLE_SVG }),
    addNode({ parentId, name: 'Packliste.md', content: '- feste Schuhe\n- Regenjacke\n' }),
    addNode({
      ...document,
      name: 'Elternbrief Wandertag.docx',
      documentType: 'text',
      sizeBytes: 48_000,
    }),
    addNode({
      ...document,
      name: 'Messwerte Pendel.xlsx',
      documentType: 'spreadsheet',
      sizeBytes: 21_000,
    }),
    addNode({
      ...document,
      name: 'Referat Vulkane.pptx',
      documentType: 'presentation',
      sizeBytes: 6_400_000,
    }),
  ];
  user.usedBytes = sumBy(files, (file) => file.sizeBytes);
}
