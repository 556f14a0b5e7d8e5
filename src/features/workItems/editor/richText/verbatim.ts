import type { Element } from 'hast';
import { toHtml } from 'hast-util-to-html';
import type { Html, Literal } from 'mdast';

/** Inline text that goes into the Markdown with no escaping. */
export interface Verbatim extends Literal {
  type: 'verbatim';
}

declare module 'mdast' {
  interface PhrasingContentMap {
    verbatim: Verbatim;
  }
  interface RootContentMap {
    verbatim: Verbatim;
  }
}

export function createVerbatim(value: string): Verbatim {
  // `hName` is how hast-util-to-mdast learns that a custom node is inline.
  const data: object = { hName: 'span' };
  return { type: 'verbatim', value, data };
}

/** Returns `element` as a block of HTML, with one table row per line. */
export function createHtmlBlock(element: Element): Html {
  // A blank line would end the block.
  const html = toHtml(element).replaceAll('\n', '&#10;');
  return { type: 'html', value: html.replaceAll('</tr>', '</tr>\n') };
}

export function createStartTag(element: Element): Verbatim {
  return createVerbatim(toHtml({ ...element, children: [] }).replace(/<\/\w+>$/, ''));
}
