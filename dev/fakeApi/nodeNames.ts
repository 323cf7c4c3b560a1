import { getBaseName } from '@/features/files/domain/nodeNames';
import type { Node } from '@/infrastructure/api/generated/schema';

import type { FakeState } from './FakeState';

export function addNameSuffix(name: string, suffix: string | number): string {
  const baseName = getBaseName(name);
  return `${baseName} (${suffix})${name.slice(baseName.length)}`;
}

/** Appends " (2)", " (3)" and so on until no other node in the folder has the name. */
export function findFreeName(
  state: FakeState,
  { id, name, parentId }: Pick<Node, 'name' | 'parentId'> & { id?: string },
): string {
  const siblings = state.listChildren(parentId ?? '').filter((node) => node.id !== id);
  const usedNames = new Set(siblings.map((node) => node.name.toLowerCase()));
  let freeName = name;
  for (let number = 2; usedNames.has(freeName.toLowerCase()); number++) {
    freeName = addNameSuffix(name, number);
  }
  return freeName;
}
