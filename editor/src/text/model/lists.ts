import { range } from 'es-toolkit';

import { MAX_LIST_LEVEL, type ListType } from '@/richText/format';
import { formatNumber } from '@/richText/numberFormats';

import type { BlockFormat, Definitions, ListDefinition, ListLevel } from './definitions';

// The server's export defines the lists that were started in the editor with the same values.
const BULLETS = ['•', '◦', '▪'];
const NUMBER_FORMATS = ['decimal', 'lowerLetter', 'lowerRoman'];
const LEVEL_INDENT = 36;
const HANGING_INDENT = 18;

function createLevels(listType: ListType): ListLevel[] {
  const isBullet = listType === 'bullet';
  return range(MAX_LIST_LEVEL + 1).map((index) => ({
    numberFormat: isBullet ? 'bullet' : (NUMBER_FORMATS[index % NUMBER_FORMATS.length] ?? ''),
    text: isBullet ? (BULLETS[index % BULLETS.length] ?? '') : `%${index + 1}.`,
    start: 1,
    isRestart: false,
    format: { indentLeft: LEVEL_INDENT * (index + 1), indentFirstLine: -HANGING_INDENT },
  }));
}

const NEW_LIST_LEVELS = { bullet: createLevels('bullet'), number: createLevels('number') };

export function findList(
  definitions: Definitions,
  format: BlockFormat,
): ListDefinition | undefined {
  const { listId = '', listType } = format;
  if (listType === 'none') return undefined;
  if (Object.hasOwn(definitions.lists, listId)) return definitions.lists[listId];
  if (listType !== 'bullet' && listType !== 'number') return undefined;
  return { counterId: `${listType}-${listId}`, levels: NEW_LIST_LEVELS[listType] };
}

/** Numbers list items as Word does. Pass it the items in document order. */
export class ListCounter {
  private readonly numbersByCounterId = new Map<string, number[]>();
  private readonly restartedLevels = new Set<ListLevel>();

  getNextMarker({ counterId, levels }: ListDefinition, levelIndex: number): string {
    const level = levels[levelIndex];
    if (!level) return '';
    const previousNumbers = this.numbersByCounterId.get(counterId) ?? [];
    const numbers = levels
      .slice(0, levelIndex)
      .map(({ start }, index) => previousNumbers[index] ?? start);
    const previousNumber = previousNumbers[levelIndex];
    const isRestart = level.isRestart && !this.restartedLevels.has(level);
    numbers.push(previousNumber === undefined || isRestart ? level.start : previousNumber + 1);
    this.numbersByCounterId.set(counterId, numbers);
    this.restartedLevels.add(level);
    return level.text.replace(/%([1-9])/g, (_match, digit: string) =>
      formatNumber(numbers[Number(digit) - 1] ?? 0, levels[Number(digit) - 1]?.numberFormat),
    );
  }
}
