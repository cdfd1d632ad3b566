import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { WEB_BUILD_DIRECTORY } from '../../dev/scripts/environment.js';

/** Serves the output of `npm run build:web` at PORCHLIGHT_APP_URL, and returns a function that stops the server. */
export default async function serveWebBuild() {
  const { hostname, port } = new URL(process.env.PORCHLIGHT_APP_URL);
  const server = createServer(sirv(WEB_BUILD_DIRECTORY, { single: true, etag: true })).listen(Number(port), hostname);
  await once(server, 'listening');
  return () => server.close();
}
