import type { Element, ElementContent } from 'hast';
import { defaultHandlers, type Handle } from 'hast-util-to-mdast';
import type { Join } from 'mdast-util-to-markdown';
import { BLOCK_TAG_PATTERN, containsElement, findElements } from './elements';
import { createHtmlBlock } from './verbatim';

declare module 'mdast' {
  interface ParagraphData {
    /** Set on the content of a `div`, which the web editor writes for each line. */
    isLine?: boolean;
  }
}

/** Separates two lines with a line break, where paragraphs get a blank line. */
export const joinLines: Join = (left, right) =>
  [left, right].every(node => node.type === 'paragraph' && node.data?.isLine) ? 0 : undefined;

const convertDiv: Handle = (state, element) =>
  state
    .toFlow(state.all(element))
    .map(node => (node.type === 'paragraph' ? { data: { isLine: true }, ...node } : node));

const convertParagraph: Handle = (state, element) => {
  const paragraph = defaultHandlers.p(state, element);
  return paragraph && { ...paragraph, data: { isLine: false } };
};

/** The web editor writes a nested list beside its parent item. Markdown needs it inside. */
const convertList: Handle = (state, element) => {
  const children: ElementContent[] = [];
  for (const child of element.children) {
    const previous = children.at(-1);
    if (child.type === 'element' && child.tagName !== 'li' && previous?.type === 'element') {
      previous.children.push(child);
    } else {
      children.push(child);
    }
  }
  return defaultHandlers.ul(state, { ...element, children });
};

/** True for a plain grid with one header row and one line in each cell. */
function isMarkdownTable(table: Element): boolean {
  const rows = findElements(table, /^tr$/).map(row => findElements(row, /^t[dh]$/));
  const hasAttributes = [table, ...rows.flat()].some(
    ({ properties }) => Object.keys(properties).length > 0,
  );
  const isGrid = rows.every(
    (cells, rowIndex) =>
      cells.length === rows[0]?.length &&
      cells.every(({ tagName }) => tagName === (rowIndex === 0 ? 'th' : 'td')),
  );
  const hasLines =
    containsElement(table, BLOCK_TAG_PATTERN) || containsElement(table, /^(br|caption)$/);
  return isGrid && !hasAttributes && !hasLines;
}

export const blockHandlers: Record<string, Handle> = {
  div: convertDiv,
  p: convertParagraph,
  ol: convertList,
  ul: convertList,
  details: (_state, element) => createHtmlBlock(element),
  pre: (state, element) =>
    containsElement(element, /^(a|img)$/)
      ? createHtmlBlock(element)
      : defaultHandlers.pre(state, element),
  table: (state, element) =>
    isMarkdownTable(element) ? defaultHandlers.table(state, element) : createHtmlBlock(element),
};
