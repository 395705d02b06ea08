import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../dev/dist');
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

/** Serves the output of `npm run export:preview`. Any other path is a link into the app. */
export async function startPreviewServer() {
  const server = http.createServer((request, response) => {
    const requestedPath = path.join(
      EXPORT_DIRECTORY,
      new URL(request.url, 'http://localhost').pathname,
    );
    const isFile = fs.statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : path.join(EXPORT_DIRECTORY, 'index.html');
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    );
    fs.createReadStream(filePath).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://localhost:${server.address().port}`, stop: () => server.close() };
}
