import { uniq } from 'es-toolkit';

import { getFileType } from '@/features/files/domain/fileTypes';
import type { Node, SearchResult, TextRange } from '@/infrastructure/api/generated/schema';

import type { FakeServer } from '../FakeServer';
import type { FakeState } from '../FakeState';

const SNIPPET_LENGTH = 120;

function findHighlights(text: string, searchText: string): TextRange[] {
  const start = text.toLowerCase().indexOf(searchText.toLowerCase());
  return searchText && start >= 0 ? [{ start, end: start + searchText.length }] : [];
}

export function registerSearchHandlers(server: FakeServer, state: FakeState): void {
  const listNodes = () =>
    [...state.nodes.values()].filter((node) => node.parentId !== null && !state.isTrashed(node));
  const listTags = () => uniq(listNodes().flatMap((node) => node.tags));

  function buildResult(node: Node, searchText = ''): SearchResult {
    const content = state.contents.get(node.currentVersionId ?? '')?.subarray(0, SNIPPET_LENGTH);
    const text = new TextDecoder().decode(content);
    const highlights = findHighlights(text, searchText);
    const folders = state.listAncestors(node).slice(1);
    return {
      node,
      location: { scope: 'personal', names: folders.map((folder) => folder.name) },
      nameHighlights: findHighlights(node.name, searchText),
      matchedTags: node.tags.filter((tag) => findHighlights(tag, searchText).length > 0),
      snippet: highlights.length > 0 ? { text, highlights } : null,
    };
  }

  server.handle('get', '/search', ({ query: { q, type, tag, ownerId } }) => ({
    items: listNodes()
      .filter((node) => !type || getFileType(node) === type)
      .filter((node) => !tag || node.tags.includes(tag))
      .filter((node) => !ownerId || node.ownerId === ownerId)
      .map((node) => buildResult(node, q))
      .filter(
        (result) => !q || result.snippet || result.nameHighlights[0] || result.matchedTags[0],
      ),
    nextCursor: null,
  }));

  server.handle('get', '/search/recent', () => ({
    items: listNodes()
      .filter((node) => node.kind !== 'folder')
      .map((node) => buildResult(node)),
    nextCursor: null,
  }));

  server.handle('get', '/search/filters', () => ({
    spaces: [],
    owners: Object.values(state.users).map(({ id, displayName }) => ({ id, name: displayName })),
    tags: listTags(),
  }));

  server.handle('get', '/search/tags', ({ query: { q = '' } }) => ({
    items: listTags().filter((tag) => tag.includes(q)),
    nextCursor: null,
  }));
}
