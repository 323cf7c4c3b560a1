import { fromBase64 } from 'lib0/buffer';

const IMAGE_DATA_URL = /^data:(image\/(png|jpeg|gif|webp|bmp));base64,([\w+/=\s]+)$/;

/** Pasted HTML, and the content of its <img> elements by their `src`. */
export interface PastedImages {
  html: string;
  filesBySource: Map<string, File>;
}

/** Describes a screenshot or a copied picture, which the clipboard holds as a file. */
export function describeImageFiles(files: File[]): PastedImages {
  const entries = files
    .filter(({ type }) => type.startsWith('image/'))
    .map((file, index) => [`clipboard:${index}`, file] as const);
  return {
    html: entries.map(([source]) => `<img src="${source}">`).join(''),
    filesBySource: new Map(entries),
  };
}

/** Finds the images that `root` holds as data URLs. The page loads none from another host. */
export function describeEmbeddedImages(root: HTMLElement): PastedImages {
  const filesBySource = new Map<string, File>();
  for (const image of root.querySelectorAll('img')) {
    const source = image.getAttribute('src') ?? '';
    const file = decodeDataUrl(source);
    if (file) filesBySource.set(source, file);
  }
  return { html: root.innerHTML, filesBySource };
}

function decodeDataUrl(url: string): File | null {
  const [, type, extension, content] = IMAGE_DATA_URL.exec(url) ?? [];
  try {
    return content ? new File([fromBase64(content)], `image.${extension}`, { type }) : null;
  } catch {
    return null;
  }
}
