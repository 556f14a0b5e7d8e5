import { readdirSync, readFileSync } from 'node:fs';
import { get, type IncomingMessage, type ServerResponse } from 'node:http';
import { basename, join } from 'node:path';
import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { loadConfig, runServer } from 'metro';
import { FAKE_SERVER_PORT, PREVIEW_PORT } from '../ports';
import { DEFAULT_LOGIN } from '../server/testLogins';

const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const PAGE_PATH_PATTERN = /^\/(app|controls\.js|fonts\.css|fonts\/.+)?(\?|$)/;

const TEMPLATE_VALUES: Record<string, string> = {
  bundlePath: '/dev/preview/index.bundle?platform=web&dev=true',
  serverUrl: `http://127.0.0.1:${FAKE_SERVER_PORT}`,
  organization: DEFAULT_LOGIN.organization,
  token: DEFAULT_LOGIN.token,
};

function renderPage(fileName: string): string {
  const template = readFileSync(join(__dirname, 'page', fileName), 'utf8');
  return template.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => TEMPLATE_VALUES[name] ?? '');
}

function renderFontFaces(): string {
  return readdirSync('assets/fonts')
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => basename(fileName, '.ttf'))
    .map(family => `@font-face { font-family: ${family}; src: url(/fonts/${family}.ttf); }`)
    .join('\n');
}

const pages = new Hono()
  .get('/', context => context.html(renderPage('index.html')))
  .get('/app', context => context.html(renderPage('app.html')))
  .get('/controls.js', serveStatic({ root: 'dev/preview/page' }))
  .get('/fonts.css', context =>
    context.body(renderFontFaces(), 200, { 'Content-Type': 'text/css' }),
  )
  .get('/fonts/*', serveStatic({ root: 'assets' }));
const handlePageRequest = getRequestListener(pages.fetch, { overrideGlobalObjects: false });

/** The pages share Metro's origin, because asset URLs are relative to it. */
function servePages(request: IncomingMessage, response: ServerResponse, next: () => void) {
  if (PAGE_PATH_PATTERN.test(request.url ?? '')) {
    void handlePageRequest(request, response);
  } else {
    next();
  }
}

async function startPreview() {
  const config = await loadConfig({
    config: join(__dirname, 'metro.config.js'),
    port: PREVIEW_PORT,
  });
  await runServer(config, { host: '127.0.0.1', unstable_extraMiddleware: [servePages] });

  console.log('Bundling the preview. The first run takes about a minute.');
  // Not `fetch`, which gives up on a response after five minutes.
  get(PREVIEW_URL + TEMPLATE_VALUES.bundlePath, response => {
    response.resume();
    const isReady = response.statusCode === 200;
    console.log(isReady ? `Preview ready at ${PREVIEW_URL}` : 'The preview bundle failed.');
  });
}

void startPreview();
