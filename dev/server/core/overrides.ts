import { setTimeout } from 'node:timers/promises';
import { createMiddleware } from 'hono/factory';
import type { ServerEnvironment } from './routing';

export interface RequestMatcher {
  method?: string;
  /** A case-insensitive regular expression, tested against the path and the query. */
  pathPattern?: string;
}

export interface Override extends RequestMatcher {
  /** With `status` or `body`, the route does not run. Without both, it runs after the delay. */
  status?: number;
  headers?: Record<string, string>;
  /** A string is sent as it is. Any other value is sent as JSON. */
  body?: unknown;
  delayMs?: number;
  /** Closes the socket with no response, before or after the route has run. */
  dropConnection?: 'beforeRoute' | 'afterRoute';
  /** Called just before the socket closes. A test with fake timers causes a timeout here. */
  onBeforeDrop?: () => void;
  /** How many requests the override applies to. Unlimited by default. */
  count?: number;
  /** Holds matching requests until it resolves. */
  gate?: Promise<void>;
}

export function matchesRequest(matcher: RequestMatcher, request: { method: string; url: string }) {
  const { pathname, search } = new URL(request.url);
  const isSameMethod = (matcher.method?.toUpperCase() ?? request.method) === request.method;
  return isSameMethod && new RegExp(matcher.pathPattern ?? '', 'i').test(pathname + search);
}

function createResponse({ status = 200, headers, body }: Override): Response {
  if (body === undefined || typeof body === 'string') {
    return new Response(body, { status, headers });
  }
  return Response.json(body, { status, headers });
}

/** Applies the most recently added override that matches each request. */
export function applyOverrides(overrides: Override[]) {
  return createMiddleware<ServerEnvironment>(async (context, next) => {
    const override = overrides.findLast(
      candidate => candidate.count !== 0 && matchesRequest(candidate, context.req),
    );
    if (!override) {
      return next();
    }
    if (override.count) {
      override.count -= 1;
    }
    await override.gate;
    await setTimeout(override.delayMs ?? 0, undefined, { ref: false });

    if (override.status !== undefined || override.body !== undefined) {
      return createResponse(override);
    }
    if (override.dropConnection !== 'beforeRoute') {
      await next();
    }
    if (override.dropConnection) {
      override.onBeforeDrop?.();
      context.env.incoming.socket.destroy();
    }
    Object.entries(override.headers ?? {}).forEach(([name, value]) => context.header(name, value));
    return context.res;
  });
}
