import type { Element, ElementContent } from 'hast';

export const BLOCK_TAG_PATTERN = /^(blockquote|div|h\d|hr|ol|p|pre|table|ul)$/;

/** Returns the elements below `element` whose tag name matches `tagPattern`. */
export function findElements({ children }: Element, tagPattern: RegExp): Element[] {
  return children
    .filter(child => child.type === 'element')
    .flatMap(child => [
      ...(tagPattern.test(child.tagName) ? [child] : []),
      ...findElements(child, tagPattern),
    ]);
}

export function containsElement(element: Element, tagPattern: RegExp): boolean {
  return findElements(element, tagPattern).length > 0;
}

export function getText(node: ElementContent): string {
  return node.type === 'element' ? node.children.map(getText).join('') : node.value;
}
