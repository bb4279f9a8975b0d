import { Semaphore } from 'async-mutex';
import { spawn } from 'node:child_process';
import { PassThrough, type Readable } from 'node:stream';
import type { Context } from '../context';
import type { Paper, PrintOrder } from '../pdf/paper';
import { pipeUntilStalled } from './pipeUntilStalled';

const DRAWING_PROGRAM = [
  // Left to itself, V8 lets the heap grow to several times what is in use.
  '--max-semi-space-size=8',
  '--heap-growing-percent=30',
  '--require',
  require.resolve('tsx/cjs'),
  require.resolve('../pdf/main'),
];

// Each takes a core and as much memory as the server, so any more wait.
const drawings = new Semaphore(3);

/**
 * A long PDF takes seconds of computing. It is drawn by a process of its own, so that no request
 * waits behind it and its memory goes back at once.
 */
export function streamPdf({ company, now }: Context, paper: Paper): Readable {
  const pdf = new PassThrough();
  drawings
    .runExclusive(() => pipeUntilStalled(draw({ paper, company, now }), pdf))
    .catch(error => pdf.destroy(error));
  return pdf;
}

async function* draw(order: PrintOrder): AsyncGenerator<Buffer> {
  const child = spawn(process.execPath, DRAWING_PROGRAM);
  const complaints: Buffer[] = [];
  child.stderr.on('data', complaint => complaints.push(complaint));
  const ending = new Promise(resolve => {
    child.on('error', resolve).on('close', resolve);
    child.stdin.on('error', resolve);
  });
  try {
    child.stdin.end(JSON.stringify(order));
    yield* child.stdout;
    if ((await ending) !== 0) {
      throw new Error(`drawing a PDF failed: ${complaints.join('')}`);
    }
  } finally {
    child.kill('SIGKILL');
  }
}
