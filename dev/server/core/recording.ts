import { appendFileSync } from 'node:fs';
import { createMiddleware } from 'hono/factory';
import type { RouteContext, ServerEnvironment } from './routing';

const MAX_RECORDED_REQUESTS = 5000;

export interface RecordedRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  /** The parsed body of a JSON request. */
  body?: unknown;
}

async function readRequestJson(context: RouteContext): Promise<unknown> {
  const isJson = context.req.header('Content-Type')?.includes('json');
  const text = isJson ? await context.req.text() : '';
  return text ? JSON.parse(text) : undefined;
}

/** Appends each request to `requests` as it arrives, before any override. */
export function recordRequests(requests: RecordedRequest[]) {
  return createMiddleware<ServerEnvironment>(async (context, next) => {
    const { method, url } = context.req;
    requests.push({
      method,
      url,
      headers: context.req.header(),
      body: await readRequestJson(context),
    });
    requests.splice(0, requests.length - MAX_RECORDED_REQUESTS);
    await next();
  });
}

/** Appends each exchange that reaches a route to the file at `logPath`, as JSON Lines. */
export function logExchanges(logPath: string) {
  return createMiddleware<ServerEnvironment>(async (context, next) => {
    await next();
    const isJsonResponse = context.res.headers.get('Content-Type')?.includes('json');
    const exchange = {
      method: context.req.method,
      url: context.req.url,
      contentType: context.req.header('Content-Type'),
      requestBody: await readRequestJson(context),
      status: context.res.status,
      responseBody: isJsonResponse ? ((await context.res.clone().json()) as unknown) : undefined,
    };
    appendFileSync(logPath, `${JSON.stringify(exchange)}\n`);
  });
}
