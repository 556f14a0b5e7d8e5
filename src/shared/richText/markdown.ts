import { Marked, type MarkedExtension } from 'marked';

export interface MarkdownOptions {
  /** Returns the display name for a lower-case identity id. Defaults to the id itself. */
  getMentionName?: (identityId: string) => string;
  /** Joins the lines of a paragraph, as in a README. By default each line break is kept. */
  isReflowed?: boolean;
}

/** Matches `@<identity id>`, the service's Markdown form of a mention. */
export const MENTION_PATTERN = /@<([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})>/gi;
/** Matches a bare URL, without the punctuation that follows it in a sentence. */
export const URL_PATTERN = /https?:\/\/[!#-;=?-~]*[\w/=#]/;

const LEADING_MENTION_PATTERN = new RegExp(`^${MENTION_PATTERN.source}`, 'i');

const VOID_TAGS = ['br', 'col', 'hr', 'img', 'input', 'source'];
const CONTAINER_TAGS = `a b blockquote caption center code colgroup dd del details div dl dt em
  figcaption figure font h1 h2 h3 h4 h5 h6 i ins kbd li mark ol p picture pre s small span strike
  strong sub summary sup table tbody td tfoot th thead tr u ul`.split(/\s+/);

/** Names are matched in lower case only, because `<Table>` and `<B>` are likelier type arguments. */
const MARKUP_START = `!--|/?(?:${[...VOID_TAGS, ...CONTAINER_TAGS].join('|')}|BR)[\\s/>]`;
const LEADING_MARKUP_PATTERN = new RegExp(`^ *<(?:${MARKUP_START})`);
const LITERAL_BRACKET_PATTERN = new RegExp(`<(?!${MARKUP_START})`, 'g');

function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function startsWithUnclosedTag(source: string): boolean {
  const [, tagName = ''] = /^<(\w+)/.exec(source) ?? [];
  return CONTAINER_TAGS.includes(tagName) && !source.includes(`</${tagName}`);
}

/**
 * Keeps text such as `List<string>` visible, where CommonMark would read a tag. A tokenizer returns
 * false to apply marked's own rule, and undefined to leave the source as text.
 */
const literalBracketsExtension: MarkedExtension = {
  tokenizer: {
    html: source => (LEADING_MARKUP_PATTERN.test(source) ? false : undefined),
    tag: source =>
      LEADING_MARKUP_PATTERN.test(source) && !startsWithUnclosedTag(source) ? false : undefined,
  },
  renderer: { html: ({ text }) => text.replace(LITERAL_BRACKET_PATTERN, '&lt;') },
};

function createMentionExtension(getMentionName: (identityId: string) => string): MarkedExtension {
  return {
    extensions: [
      {
        name: 'mention',
        level: 'inline',
        start: source => source.indexOf('@<'),
        tokenizer(source) {
          const [raw] = LEADING_MENTION_PATTERN.exec(source) ?? [];
          return raw ? { type: 'mention', raw } : undefined;
        },
        renderer({ raw }) {
          const identityId = raw.replace(LEADING_MENTION_PATTERN, '$1').toLowerCase();
          const name = escapeHtml(getMentionName(identityId));
          return `<a href="#" data-vss-mention="version:2.0,${identityId}">@${name}</a>`;
        },
      },
    ],
  };
}

/** Converts GitHub-flavored Markdown to HTML in which mentions have the service's HTML form. */
export function convertMarkdownToHtml(markdown: string, options: MarkdownOptions = {}): string {
  const { getMentionName = identityId => identityId, isReflowed = false } = options;
  const parser = new Marked(literalBracketsExtension, createMentionExtension(getMentionName));
  return parser.parse(markdown, { async: false, breaks: !isReflowed });
}
