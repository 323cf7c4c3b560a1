import type { Design } from '../model/design';

/** Returns the CSS custom property through which a paragraph refers to its picture bullet. */
export function getBulletImageProperty(partName: string): string {
  return `--bullet-${String(partName).replace(/\W/g, '-')}`;
}

export function getBulletImageDeclarations(
  { bulletImages = {} }: Design,
  getResourceUrl: (resourceId: string) => string,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(bulletImages).map(([partName, resourceId]) => [
      getBulletImageProperty(partName),
      `url("${getResourceUrl(resourceId)}")`,
    ]),
  );
}
