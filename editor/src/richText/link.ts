import { createValueMark } from './marks';

const SAFE_URL = /^(https?:\/\/|mailto:)\S/i;

/** Imported files can link to any scheme. Only these are rendered as an address or opened. */
export function isSafeUrl(value: unknown): value is string {
  return typeof value === 'string' && SAFE_URL.test(value);
}

/** `value` is the address. */
export const Link = createValueMark('link').extend({
  inclusive: false,
  keepOnSplit: false,
  parseHTML: () => [
    {
      tag: 'a[data-address], a[href]',
      getAttrs: (element) => {
        const address = element.getAttribute('href');
        const value = isSafeUrl(address) ? address : element.dataset.address;
        return value ? { value } : false;
      },
    },
  ],
  renderHTML: ({ mark }) => {
    const { value } = mark.attrs;
    return ['a', isSafeUrl(value) ? { href: value } : { 'data-address': String(value) }, 0];
  },
});
