/** Like the server's folding: `Übung`, `Uebung` and `ubung` give the same text. */
function foldText(text: string): string {
  return removeDiacritics(text).replace(/([aou])e+/g, '$1');
}

function removeDiacritics(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ß', 'ss');
}

/** Returns the items whose name contains every word of `query`. */
export function filterByName<Item extends { name: string }>(
  items: readonly Item[],
  query: string,
): Item[] {
  const words = foldText(query).split(/\s+/);
  return items.filter(({ name }) => {
    // The second spelling lets `Energie` match `Bioenergie`, which folds to `bionergie`.
    const spellings = `${foldText(name)}\n${removeDiacritics(name)}`;
    return words.every((word) => spellings.includes(word));
  });
}
