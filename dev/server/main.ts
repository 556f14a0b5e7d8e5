import { FAKE_SERVER_PORT } from '../ports';
import { startServer } from './startServer';

void startServer({ port: FAKE_SERVER_PORT }).then(({ url }) => console.log(`Listening on ${url}`));
