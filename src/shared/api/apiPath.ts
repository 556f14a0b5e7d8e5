export interface ApiPath {
  /** The percent-encoded path below the organization. */
  encoded: string;
  /** The path with `{}` in place of each value. It is safe to log. */
  template: string;
}

/** Template tag that percent-encodes each value: apiPath`/${project}/_apis/wit/wiql`. */
export function apiPath(literals: TemplateStringsArray, ...values: (string | number)[]): ApiPath {
  return {
    encoded: String.raw({ raw: literals }, ...values.map(encodeURIComponent)),
    template: literals.join('{}'),
  };
}
