import type { RouteContext } from './routing';

const DEFAULT_PAGE_SIZE = 100;

export function toList<Item>(value: Item[]) {
  return { count: value.length, value };
}

function getPageSize(context: RouteContext): number {
  return Number(context.req.query('$top') ?? DEFAULT_PAGE_SIZE);
}

/** Returns the page that `$top` and `$skip` select. */
export function getOffsetPage<Item>(context: RouteContext, items: Item[]): Item[] {
  const startIndex = Number(context.req.query('$skip') ?? 0);
  return items.slice(startIndex, startIndex + getPageSize(context));
}

/** Returns the page that `$top` and `continuationToken` select, and sets the next token's header. */
export function getHeaderPage<Item>(context: RouteContext, items: Item[], maxPageSize = 1000) {
  const token = context.req.query('continuationToken');
  const startIndex = token ? Number(atob(token)) : 0;
  const endIndex = startIndex + Math.min(getPageSize(context), maxPageSize);
  if (endIndex < items.length) {
    context.header('x-ms-continuationtoken', btoa(String(endIndex)));
  }
  return items.slice(startIndex, endIndex);
}
