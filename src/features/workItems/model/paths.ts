/** Returns an area or iteration path for display. The project shows only when it is the path. */
export function formatPath(path: string): string {
  return path.split('\\').slice(1).join(' / ') || path;
}
