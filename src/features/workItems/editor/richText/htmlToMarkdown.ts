import { fromParse5 } from 'hast-util-from-parse5';
import { toMdast } from 'hast-util-to-mdast';
import type { Break, Nodes, Text } from 'mdast';
import { gfmStrikethroughToMarkdown } from 'mdast-util-gfm-strikethrough';
import { gfmTableToMarkdown } from 'mdast-util-gfm-table';
import { gfmTaskListItemToMarkdown } from 'mdast-util-gfm-task-list-item';
import { toMarkdown, type Handle, type Options } from 'mdast-util-to-markdown';
import { parseFragment } from 'parse5';
import { URL_PATTERN } from '../../../../shared/richText/markdown';
import { blockHandlers, joinLines } from './blockHandlers';
import { createInlineHandlers, type References } from './inlineHandlers';
import type { Verbatim } from './verbatim';

/** The capture group makes `split` keep the matches. */
const CAPTURED_URL_PATTERN = new RegExp(`(${URL_PATTERN.source})`);
const INTRAWORD_ESCAPE_PATTERN = /(?<=[a-z\d])\\_(?=[a-z\d])/gi;

/** Escapes text. A bare URL gets angle brackets, or its escapes would become part of the link. */
const serializeText: Handle = ({ value }: Text, parent, state, info) => {
  const isLinkText = parent?.type === 'link' || state.stack.includes('label');
  // A no-break space that ends a line is invisible, and hides a marker such as `-` from escaping.
  const text = info.after === '\n' ? value.trimEnd() : value;
  const parts = isLinkText ? [text] : text.split(CAPTURED_URL_PATTERN);
  return parts
    .map((part, index) => {
      const before = index === 0 ? info.before : '>';
      const after = index === parts.length - 1 ? info.after : '<';
      return index % 2 === 0
        ? state.safe(part, { before, after }).replace(INTRAWORD_ESCAPE_PATTERN, '_')
        : `<${part}>`;
    })
    .join('');
};

function isBlank(node: Nodes): boolean {
  return node.type === 'break' || (node.type === 'text' && node.value.trim() === '');
}

/** The app renders every newline as a line break, but a link or a heading must stay on one line. */
const serializeBreak: Handle = (node: Break, parent, { stack }) => {
  if (stack.some(construct => /^(label|heading)/.test(construct))) {
    return '<br>';
  }
  // Blank lines at the start of a list item would end the list.
  const siblings: Nodes[] = parent?.children ?? [];
  const isLeading = siblings.find(sibling => sibling === node || !isBlank(sibling)) === node;
  return isLeading ? '' : '\n';
};

const SERIALIZER_OPTIONS: Options = {
  bullet: '-',
  join: [joinLines],
  handlers: {
    text: serializeText,
    break: serializeBreak,
    verbatim: ({ value }: Verbatim) => value,
  },
  extensions: [
    gfmStrikethroughToMarkdown(),
    gfmTableToMarkdown({ tablePipeAlign: false }),
    gfmTaskListItemToMarkdown(),
  ],
};

/** Converts `html` for editing. What Markdown cannot express stays as HTML within the result. */
export function convertHtmlToMarkdown(html: string): References & { markdown: string } {
  const references: References = { mentionNames: {}, imageUrls: {}, imageSizes: {} };
  const tree = toMdast(fromParse5(parseFragment(html)), {
    handlers: { ...blockHandlers, ...createInlineHandlers(references) },
    nodeHandlers: { comment: () => undefined },
  });
  // Trimming a leading no-break space could turn the text after it into a list or a heading.
  const markdown = toMarkdown(tree, SERIALIZER_OPTIONS).replace(/^\s*\u00a0(?= *\S)/, '&nbsp;');
  return { ...references, markdown: markdown.trim() };
}
