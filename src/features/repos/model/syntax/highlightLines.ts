import { refractor, type Syntax } from 'refractor/core';
import { codeColors } from '../../../../shared/code/palette';
import type { CodeSpan } from '../../../../shared/code/spans';

/** Grammars backtrack, so a minified line could take seconds. */
const MAX_TOKENIZED_LENGTH = 300;

type SyntaxNode = ReturnType<typeof refractor.highlight>['children'][number];

/** Undefined resets the color, as for an expression inside a template string. */
const TOKEN_TYPES_BY_COLOR: [string | undefined, string[]][] = [
  [codeColors.muted, ['comment', 'prolog', 'doctype', 'cdata', 'shebang']],
  [codeColors.red, ['keyword', 'rule', 'important', 'directive']],
  [codeColors.green, ['string', 'char', 'attr-value', 'regex', 'url', 'code']],
  [codeColors.orange, ['number', 'boolean', 'constant', 'null', 'symbol', 'variable']],
  [codeColors.purple, ['function', 'annotation', 'decorator']],
  [codeColors.yellow, ['class-name', 'builtin', 'datatype']],
  [codeColors.blue, ['property', 'key', 'attr-name', 'title']],
  [codeColors.cyan, ['tag', 'selector']],
  [undefined, ['interpolation', 'script']],
];

const COLOR_BY_TOKEN_TYPE = new Map(
  TOKEN_TYPES_BY_COLOR.flatMap(([color, types]) => types.map(type => [type, color] as const)),
);

function flattenNodes(nodes: SyntaxNode[], parentColor: string | undefined): CodeSpan[] {
  return nodes.flatMap(node => {
    if (node.type !== 'element') {
      return node.type === 'text' ? { text: node.value, color: parentColor } : [];
    }
    const tokenTypes = node.properties.className as string[];
    const tokenType = tokenTypes.find(type => COLOR_BY_TOKEN_TYPE.has(type));
    return flattenNodes(
      node.children,
      tokenType ? COLOR_BY_TOKEN_TYPE.get(tokenType) : parentColor,
    );
  });
}

/** Joins neighbors of one color, because each span becomes a native text node. */
function appendSpan(spans: CodeSpan[], span: CodeSpan): void {
  const lastSpan = spans.at(-1);
  if (lastSpan && lastSpan.color === span.color) {
    lastSpan.text += span.text;
  } else if (span.text) {
    spans.push(span);
  }
}

/** Returns the spans of each line. A line over `MAX_TOKENIZED_LENGTH` stays plain. */
export function highlightLines(lines: string[], syntax: Syntax): CodeSpan[][] {
  refractor.register(syntax);
  const source = lines.map(line => (line.length > MAX_TOKENIZED_LENGTH ? '' : line)).join('\n');
  const { children } = refractor.highlight(source, syntax.displayName);
  const spansByLine: CodeSpan[][] = [];
  let lineIndex = 0;

  for (const { text, color } of flattenNodes(children, undefined)) {
    const fragments = text.split('\n');
    fragments.forEach((fragment, offset) =>
      appendSpan((spansByLine[lineIndex + offset] ??= []), { text: fragment, color }),
    );
    lineIndex += fragments.length - 1;
  }
  return lines.map((text, index) => (spansByLine[index]?.length ? spansByLine[index] : [{ text }]));
}
