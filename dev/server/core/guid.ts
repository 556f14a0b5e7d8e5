import { createHash } from 'node:crypto';

/** Returns the same GUID for the same `seed`, so that ids are stable across restarts. */
export function createGuid(seed: string): string {
  const hex = createHash('md5').update(seed).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
