import { parseOrganizationUrl } from '../../../shared/api';

const ORGANIZATION_NAME_PATTERN = /^[a-z\d][\w-]{0,49}$/;
const TOKEN_PATTERN = /^[!-~]{1,1024}$/;
/** Mail and chat apps insert these zero-width characters into long words. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B-\u200F\u2060]/g;

function normalizeInput(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
}

/** Returns the lower-case organization name in a name or a URL, or null if there is none. */
export function parseOrganizationInput(text: string): string | null {
  const input = normalizeInput(text).toLowerCase();
  const url = `https://${input.replace(/^https?:\/\//, '')}`;
  const name = parseOrganizationUrl(url)?.organization ?? input.replace(/^\/|\/$/g, '');
  return ORGANIZATION_NAME_PATTERN.test(name) ? name : null;
}

/** Returns the token without whitespace, or null if `text` cannot be a token. */
export function parseTokenInput(text: string): string | null {
  const token = normalizeInput(text).replace(/\s/g, '');
  return TOKEN_PATTERN.test(token) ? token : null;
}
