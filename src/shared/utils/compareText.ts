// One shared collator: on Hermes, `localeCompare` constructs a new one for every comparison.
const collator = new Intl.Collator(undefined, { numeric: true });

/** Orders names as people expect: ignoring case, and "Sprint 9" before "Sprint 10". */
export function compareText(left: string, right: string): number {
  return collator.compare(left, right);
}
