/** The characters of the bytes 0x80 to 0x9F, where Windows-1252 differs from Latin-1. */
const WINDOWS_1252_CHARACTERS = '€\u0081‚ƒ„…†‡ˆ‰Š‹Œ\u008dŽ\u008f\u0090‘’“”•–—˜™š›œ\u009džŸ';

/**
 * Decodes the encodings that Windows saves text in. Hermes's `TextDecoder` supports only UTF-8.
 * With `isTruncated`, `bytes` may end inside a character.
 */
export function decodeText(bytes: Uint8Array, isTruncated = false): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return decodeUtf16(bytes, true);
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return decodeUtf16(bytes, false);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: isTruncated });
  } catch {
    return Array.from(
      bytes,
      (byte) => WINDOWS_1252_CHARACTERS[byte - 0x80] ?? String.fromCharCode(byte),
    ).join('');
  }
}

function decodeUtf16(bytes: Uint8Array, isLittleEndian: boolean): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let text = '';
  for (let offset = 2; offset + 1 < bytes.length; offset += 2) {
    text += String.fromCharCode(view.getUint16(offset, isLittleEndian));
  }
  return text;
}
