import type * as Converter from './converter';

/** Loads the converter and its libraries on first use. */
export const convertHtmlToMarkdown: typeof Converter.convertHtmlToMarkdown = html =>
  (require('./converter') as typeof Converter).convertHtmlToMarkdown(html);
