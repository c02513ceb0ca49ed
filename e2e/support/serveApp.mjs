// Serves an exported app. `expo serve` answers 404 to a deep link such as /parcels/<id>.
import { createServer } from 'node:http';
import serveStatic from 'serve-static';

const [directory, port] = process.argv.slice(2);
const serveFile = serveStatic(directory, { maxAge: '1h' });

createServer((request, response) => {
  if (request.headers['sec-fetch-dest'] === 'document') request.url = '/';
  serveFile(request, response, () => response.writeHead(404).end());
}).listen(Number(port), '127.0.0.1');
