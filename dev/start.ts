import concurrently from 'concurrently';
import { FAKE_SERVER_PORT, PHONE_METRO_PORT, PREVIEW_PORT } from './ports';
import { DEFAULT_LOGIN } from './server/testLogins';

console.log(`
  Browser preview     http://127.0.0.1:${PREVIEW_PORT}
  Metro for phones    http://127.0.0.1:${PHONE_METRO_PORT}
  Fake Azure DevOps   http://127.0.0.1:${FAKE_SERVER_PORT}
  Test login          organization "${DEFAULT_LOGIN.organization}", token "${DEFAULT_LOGIN.token}"

  Press Ctrl-C to stop.
`);

const { result } = concurrently(
  ['server', 'start', 'preview'].map(name => ({ name, command: `npm run --silent ${name}` })),
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

result.catch(() => {
  process.exitCode = 1;
});
