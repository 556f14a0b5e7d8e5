export const code = {
  truncatedLine_one: ' … 1 more character ',
  truncatedLine_other: ' … {{count, number}} more characters ',
  wrapLines: 'Wrap lines',
};
