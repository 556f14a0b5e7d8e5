import { PEOPLE, type Person } from '../core/people';
import { ServiceError } from '../core/serviceError';
import type { FieldDefinition } from './fields';
import { createRuleError } from './ruleErrors';
import { toText, type FieldValue } from './workItem';

/** Accepts `uniqueName` or `Name <uniqueName>`, but not an identity id. */
function parseIdentity(field: FieldDefinition, text: string): Person {
  const uniqueName = (/<(.+)>$/.exec(text)?.[1] ?? text).toLowerCase();
  const person = PEOPLE.find(candidate => candidate.uniqueName === uniqueName);
  if (!person) {
    const message = `The identity value '${text}' for field '${field.name}' is an unknown identity.`;
    throw new ServiceError(400, 'WorkItemFieldInvalidException', message);
  }
  return person;
}

/** Returns undefined when `text` is not a value of the data type `type`. */
function parseScalar(type: string, text: string): FieldValue | undefined {
  switch (type) {
    case 'integer':
      return Number.isInteger(Number(text)) ? Number(text) : undefined;
    case 'double':
      return Number.isFinite(Number(text)) ? Number(text) : undefined;
    case 'boolean':
      return /^(true|1)$/i.test(text);
    case 'dateTime':
      return Number.isNaN(Date.parse(text)) ? undefined : new Date(text).toISOString();
    default:
      return text;
  }
}

/** Converts `text` to the data type of `field`. The empty string clears the field. */
export function parseFieldValue(field: FieldDefinition, text: string): FieldValue | undefined {
  if (text === '') {
    return undefined;
  }
  const value = field.isIdentity ? parseIdentity(field, text) : parseScalar(field.type, text);
  if (value === undefined) {
    throw createRuleError([{ field: field.referenceName, flags: 'invalidType' }]);
  }
  return value;
}

/** Joins tag lists as the service stores them: distinct, sorted and separated by `; `. */
export function mergeTags(...tagLists: (FieldValue | undefined)[]): string | undefined {
  const tags = tagLists.flatMap(list => toText(list).split(/[;,]/)).map(tag => tag.trim());
  const distinctTags = [...new Set(tags.filter(Boolean))];
  return distinctTags.sort((left, right) => left.localeCompare(right)).join('; ') || undefined;
}

/** The service stores Markdown with these three characters as entities. */
export function escapeMarkdown(markdown: string): string {
  return markdown.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}
