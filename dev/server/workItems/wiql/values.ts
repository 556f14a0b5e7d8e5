import { millisecondsInDay } from 'date-fns/constants';
import type { Organization, Project, Team } from '../../core/organizations';
import type { Person } from '../../core/people';
import { getIterationPath } from '../classification';
import { getFieldDefinition, type FieldDefinition } from '../fields';
import { toText, type FieldValue } from '../workItem';
import { createWiqlError, type TokenReader } from './tokens';

/** What macros resolve against. The route determines whether there is a project and a team. */
export interface QueryScope {
  organization: Organization;
  project?: Project;
  team?: Team;
  user: Person;
}

export function readField(reader: TokenReader): FieldDefinition {
  const referenceName = reader.acceptPattern(/^\[(.+)\]$/);
  if (referenceName === undefined) {
    throw reader.createSyntaxError('field name');
  }
  return getFieldDefinition(referenceName);
}

function readLiteral(reader: TokenReader): string {
  const literal =
    reader.acceptPattern(/^'(.*)'$/s)?.replaceAll("''", "'") ??
    reader.acceptPattern(/^([\d.]+|true|false)$/i);
  if (literal === undefined) {
    throw reader.createSyntaxError('constant value');
  }
  return literal;
}

/** Reads a literal or a macro, and returns its value as text. */
export function readValue(reader: TokenReader, { project, team, user }: QueryScope): string {
  const macro = reader.acceptPattern(/^(@\w+)$/)?.toLowerCase();
  if (macro === undefined) {
    return readLiteral(reader);
  }
  if (macro === '@me') {
    return user.uniqueName;
  }
  if (macro === '@today') {
    const daysAgo = reader.acceptKeywords('-') ? Number(readLiteral(reader)) : 0;
    return new Date(Date.now() - daysAgo * millisecondsInDay).toISOString().slice(0, 10);
  }
  if (macro === '@project' && project) {
    return project.name;
  }
  if (macro === '@currentiteration' && project && team) {
    return getIterationPath(project, 0);
  }
  throw createWiqlError(`VS402612: The macro '${macro}' is not supported in this context.`);
}

/** Returns `value` in a form that `<` and `===` compare as the service does. */
export function toComparable(field: FieldDefinition, value?: FieldValue): string | number {
  const text = toText(value);
  const isNumeric = field.type === 'integer' || field.type === 'double';
  return isNumeric && text !== '' ? Number(text) : text.toLowerCase();
}
