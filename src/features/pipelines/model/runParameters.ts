const PARAMETER_PATTERN = /^([^\s=:]+)\s*[=:]\s*(.*)$/;

export interface ParsedParameters {
  values: Record<string, string>;
  /** The first line that has no name, or that repeats one. */
  invalidLine?: string;
}

/** Parses one `name=value` or `name: value` per line. Blank lines and outer spaces are ignored. */
export function parseRunParameters(text: string): ParsedParameters {
  const values = new Map<string, string>();
  const lines = text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
  for (const line of lines) {
    const [, name, value = ''] = PARAMETER_PATTERN.exec(line) ?? [];
    if (name === undefined || values.has(name)) {
      return { values: {}, invalidLine: line };
    }
    values.set(name, value);
  }
  return { values: Object.fromEntries(values) };
}
