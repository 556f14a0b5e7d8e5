import type { Element } from 'hast';
import { toHtml } from 'hast-util-to-html';
import { defaultHandlers, type Handle, type State } from 'hast-util-to-mdast';
import type { RootContent } from 'mdast';
import { BLOCK_TAG_PATTERN, containsElement, getText } from './elements';
import { createStartTag, createVerbatim } from './verbatim';

/** The values that the Markdown refers to by a short key. */
export interface References {
  /** Display names by identity id. */
  mentionNames: Record<string, string>;
  /** URLs by reference label. A URL can be a megabyte of base64, which is no text to edit. */
  imageUrls: Record<string, string>;
  /** By reference label, the HTML attributes that size the image, each after a space. */
  imageSizes: Record<string, string>;
}

const MENTION_ATTRIBUTE_PATTERN = /^version:2\.0,([\da-f-]{36})$/i;
const EMPHASIS_STYLE_PATTERN =
  /font-weight:\s*(bold|[6-9]00)|font-style:\s*italic|text-decoration:\s*(underline|line-through)/g;
/** The web editor's toolbar sets a color alone. Pasted text has one among many other styles. */
const COLOR_STYLE_PATTERN = /^(\s*(background-)?color:[^;]+(;|$))+\s*$/;

/** Returns `content` between the element's own tags, as inline HTML. */
function wrapInTags(element: Element, content: RootContent[]): RootContent[] {
  if (content.length === 0 || containsElement(element, BLOCK_TAG_PATTERN)) {
    return content;
  }
  // A tag alone on a line would start an HTML block.
  const line = content.map(node => (node.type === 'break' ? createVerbatim('<br>') : node));
  return [createStartTag(element), ...line, createVerbatim(`</${element.tagName}>`)];
}

function keepTags(state: State, element: Element): RootContent[] {
  return wrapInTags({ ...element, properties: {} }, state.all(element));
}

/** Keeps emphasis and chosen colors, and drops the fonts and layout of pasted text. */
function convertSpan(state: State, element: Element): RootContent[] {
  const allStyles = String(element.properties.style ?? '');
  const style = COLOR_STYLE_PATTERN.test(allStyles)
    ? allStyles
    : allStyles.match(EMPHASIS_STYLE_PATTERN)?.join(';');
  const content = state.all(element);
  return style ? wrapInTags({ ...element, properties: { style } }, content) : content;
}

function convertCode(state: State, element: Element): RootContent[] {
  const isPlainText =
    !containsElement(element, /^(a|br|img)$/) && !/`|^\s*$/.test(getText(element));
  return isPlainText ? [defaultHandlers.code(state, element)] : keepTags(state, element);
}

/** Uses Markdown delimiters around plain text, and tags around anything else. */
function createEmphasisHandler(type: 'strong' | 'emphasis'): Handle {
  return (state, element) => {
    const content = state.all(element);
    if (!content.every(node => node.type === 'text')) {
      return wrapInTags({ ...element, properties: {} }, content);
    }
    const text = content.map(node => node.value).join('');
    if (text.trim() === '') {
      return content;
    }
    // A delimiter must not touch whitespace on its inner side.
    const [leadingSpace = '', trailingSpace = ''] = text.split(text.trim());
    return [
      { type: 'text', value: leadingSpace },
      { type, children: [{ type: 'text', value: text.trim() }] },
      { type: 'text', value: trailingSpace },
    ];
  };
}

/** Returns the handlers of inline elements. They fill `references` as they run. */
export function createInlineHandlers(references: References): Record<string, Handle> {
  const convertLink: Handle = (state, element) => {
    const { href, dataVssMention } = element.properties;
    const identityId = MENTION_ATTRIBUTE_PATTERN.exec(String(dataVssMention))?.[1]?.toLowerCase();
    if (identityId) {
      references.mentionNames[identityId] = getText(element).trim().replace(/^@/, '');
      return createVerbatim(`@<${identityId}>`);
    }
    if (dataVssMention) {
      return wrapInTags({ ...element, properties: { href, dataVssMention } }, state.all(element));
    }
    return href ? defaultHandlers.a(state, element) : state.all(element);
  };

  const convertImage: Handle = (_state, element) => {
    const { src, alt, width, height, style } = element.properties;
    const sizeTag = toHtml({ ...element, properties: { width, height, style } });
    const identifier = `image-${Object.keys(references.imageUrls).length + 1}`;
    references.imageUrls[identifier] = String(src ?? '');
    references.imageSizes[identifier] = sizeTag.slice('<img'.length, -'>'.length);
    return { type: 'imageReference', referenceType: 'full', identifier, alt: String(alt ?? '') };
  };

  return {
    a: convertLink,
    img: convertImage,
    span: convertSpan,
    code: convertCode,
    b: createEmphasisHandler('strong'),
    strong: createEmphasisHandler('strong'),
    i: createEmphasisHandler('emphasis'),
    em: createEmphasisHandler('emphasis'),
    // `~~` beside `**` would stop the asterisks from being delimiters.
    s: keepTags,
    strike: keepTags,
    del: keepTags,
    mark: keepTags,
    sub: keepTags,
    sup: keepTags,
    u: keepTags,
  };
}
