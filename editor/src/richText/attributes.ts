import type { Attribute } from '@tiptap/core';

export function parseJson(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

function createDataAttributes(
  names: string[],
  serialize: (value: unknown) => string,
  parse: (text: string | null) => unknown,
): Record<string, Attribute> {
  const createAttribute = (name: string): Attribute => {
    const htmlName = `data-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`;
    return {
      default: null,
      parseHTML: (element) => parse(element.getAttribute(htmlName)),
      renderHTML: (attributes) =>
        attributes[name] === null ? null : { [htmlName]: serialize(attributes[name]) },
    };
  };
  return Object.fromEntries(names.map((name) => [name, createAttribute(name)]));
}

/** Declares optional attributes that survive the clipboard: `listType` is `data-list-type`. */
export function createStringAttributes(...names: string[]): Record<string, Attribute> {
  return createDataAttributes(names, String, (text) => text);
}

/** Like `createStringAttributes`, for numbers, booleans, arrays and objects. */
export function createJsonAttributes(...names: string[]): Record<string, Attribute> {
  return createDataAttributes(names, JSON.stringify, parseJson);
}
