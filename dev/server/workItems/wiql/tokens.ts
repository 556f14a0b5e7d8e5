import { ServiceError } from '../../core/serviceError';

/** A string, a bracketed field, a word or macro, a two-character operator, or one character. */
const TOKEN_PATTERN = /'(?:[^']|'')*'|\[[^\]]+\]|@?[\w.]+|<>|<=|>=|\S/g;

export function createWiqlError(message: string): ServiceError {
  return new ServiceError(400, 'VssPropertyValidationException', message);
}

export function createTokenReader(wiql: string) {
  const tokens: string[] = wiql.match(TOKEN_PATTERN) ?? [];
  let index = 0;

  function createSyntaxError(expected: string): ServiceError {
    return createWiqlError(
      `Expecting ${expected}. The error is caused by «${tokens[index] ?? ''}».`,
    );
  }

  /** Consumes the space-separated `keywords` if they come next, in any letter case. */
  function acceptKeywords(keywords: string): boolean {
    const words = keywords.split(' ');
    const isMatch = words.every((word, offset) => tokens[index + offset]?.toUpperCase() === word);
    index += isMatch ? words.length : 0;
    return isMatch;
  }

  function expectKeywords(keywords: string): void {
    if (!acceptKeywords(keywords)) {
      throw createSyntaxError(keywords);
    }
  }

  /** Consumes the next token if it matches `pattern`, and returns the first capture group. */
  function acceptPattern(pattern: RegExp): string | undefined {
    const capture = pattern.exec(tokens[index] ?? '')?.[1];
    index += capture === undefined ? 0 : 1;
    return capture;
  }

  /** Reads one or more elements with `separator` between them. */
  function readList<Element>(separator: string, readElement: () => Element): Element[] {
    const elements = [readElement()];
    while (acceptKeywords(separator)) {
      elements.push(readElement());
    }
    return elements;
  }

  function expectEnd(): void {
    if (index < tokens.length) {
      throw createSyntaxError('end of string');
    }
  }

  return { acceptKeywords, expectKeywords, acceptPattern, readList, expectEnd, createSyntaxError };
}

export type TokenReader = ReturnType<typeof createTokenReader>;
