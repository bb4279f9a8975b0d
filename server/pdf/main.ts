// The process that draws one PDF: a print order comes in on stdin, and the file leaves on stdout.
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { drawPages } from './drawPages';

async function drawOrder(): Promise<void> {
  const order = JSON.parse(await text(process.stdin));
  await pipeline(drawPages(order), process.stdout);
}

// A server that is told to stop finishes its downloads, and the signal may reach its children too.
process.on('SIGINT', () => {}).on('SIGTERM', () => {});
drawOrder();
