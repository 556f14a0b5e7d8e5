import {
  defaultHTMLElementModels,
  Element,
  HTMLContentModel,
  isDomElement,
  isDomText,
  Text,
  type NodeWithChildren,
} from '@native-html/render';
import { DomUtils } from 'htmlparser2';
import { URL_PATTERN } from './markdown';

type ChildNode = Element['children'][number];

const RENDERED_TAGS = new Set<string>(
  Object.values(defaultHTMLElementModels)
    .filter(model => model.contentModel !== HTMLContentModel.none)
    .map(model => model.tagName),
);
const UNSUPPORTED_BLOCK_TAGS = new Set(['caption', 'center', 'details', 'fieldset', 'summary']);
const UNLINKED_TAGS = new Set(['a', 'code', 'pre']);

const CLASS_BY_INLINE_STYLE = Object.entries({
  bold: /(?:^|;)\s*font-weight:\s*(?:bold|[6-9]00)/i,
  italic: /(?:^|;)\s*font-style:\s*italic/i,
  underline: /text-decoration(?:-line)?:[^;]*underline/i,
  strikethrough: /text-decoration(?:-line)?:[^;]*line-through/i,
});

const REFERENCE_PATTERN = /(?<![\w&/#!])[#!][1-9]\d{0,8}\b/;
/** Matches a URL, `#123` or `!45`. The single capture group makes `split` keep the matches. */
const LINK_PATTERN = new RegExp(`(${URL_PATTERN.source}|${REFERENCE_PATTERN.source})`);

function linkifyText(text: string): ChildNode[] {
  return text
    .split(LINK_PATTERN)
    .map((part, index) =>
      index % 2 === 0 ? new Text(part) : new Element('a', { href: part }, [new Text(part)]),
    );
}

function hasContent(node: ChildNode): boolean {
  return isDomElement(node) || (isDomText(node) && node.data.trim() !== '');
}

function addClass(node: unknown, className: string): void {
  if (isDomElement(node)) {
    node.attribs.class = `${node.attribs.class ?? ''} ${className}`.trim();
  }
}

/** Returns the checkbox that starts a list item, directly or inside its first paragraph. */
function findLeadingCheckbox(element: Element): Element | undefined {
  const firstChild = element.children.find(hasContent);
  if (!isDomElement(firstChild)) {
    return undefined;
  }
  if (firstChild.name === 'p') {
    return findLeadingCheckbox(firstChild);
  }
  return firstChild.attribs.type === 'checkbox' ? firstChild : undefined;
}

function normalizeTaskList(list: Element): void {
  const items = list.children.filter(isDomElement);
  for (const item of items) {
    const checkbox = findLeadingCheckbox(item);
    if (checkbox) {
      item.attribs['data-checked'] = String('checked' in checkbox.attribs);
      DomUtils.removeElement(checkbox);
    }
  }
  if (items.every(item => 'data-checked' in item.attribs)) {
    addClass(list, 'taskList');
  }
}

function normalizeElement(element: Element): void {
  const { style = '', 'data-vss-mention': mention = '' } = element.attribs;
  element.attribs.class = CLASS_BY_INLINE_STYLE.filter(([, pattern]) => pattern.test(style))
    .map(([className]) => className)
    .join(' ');

  // Version 1.0 marks a reference to a work item, which is an ordinary link.
  if (mention.startsWith('version:2')) {
    element.name = 'span';
    addClass(element, 'mention');
  } else if (element.name === 'ul' || element.name === 'ol') {
    normalizeTaskList(element);
  } else if (!RENDERED_TAGS.has(element.name)) {
    // The renderer would drop the element together with its text.
    element.name = UNSUPPORTED_BLOCK_TAGS.has(element.name) ? 'div' : 'span';
  }
}

/**
 * Rewrites the tree below `parent` in place, to the elements and classes that the renderer styles.
 * Of an author's inline styles, only emphasis remains.
 */
export function normalizeDocument(parent: NodeWithChildren, shouldLinkify = true): void {
  if (shouldLinkify) {
    parent.children = parent.children.flatMap(child =>
      isDomText(child) ? linkifyText(child.data) : child,
    );
  }
  for (const element of parent.children.filter(isDomElement)) {
    const shouldLinkifyChildren = shouldLinkify && !UNLINKED_TAGS.has(element.name);
    normalizeElement(element);
    normalizeDocument(element, shouldLinkifyChildren);
  }
  addClass(parent.children.find(hasContent), 'firstChild');
  addClass(parent.children.findLast(hasContent), 'lastChild');
}
