/** The school bag of the logo, as SVG paths in a view box of 100 by 100. */
export const logoPaths = {
  bag: [
    'M37 25v-4a9 9 0 0 1 9-9h8a9 9 0 0 1 9 9v4h-6v-4a3 3 0 0 0-3-3h-8a3 3 0 0 0-3 3v4z',
    'M28 24h44a14 14 0 0 1 14 14v10a9 9 0 0 1-9 9H23a9 9 0 0 1-9-9V38a14 14 0 0 1 14-14z',
    'M17 59.5q3 1.5 6 1.5h54q3 0 6-1.5V78a10 10 0 0 1-10 10H27a10 10 0 0 1-10-10z',
  ].join(''),
  buckles: [
    'M32 47h3a3 3 0 0 1 3 3v16a3 3 0 0 1-3 3h-3a3 3 0 0 1-3-3V50a3 3 0 0 1 3-3z',
    'M65 47h3a3 3 0 0 1 3 3v16a3 3 0 0 1-3 3h-3a3 3 0 0 1-3-3V50a3 3 0 0 1 3-3z',
  ].join(''),
};
