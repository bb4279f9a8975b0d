import { PassThrough, Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeUntilStalled } from '../../../server/reports/pipeUntilStalled';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
afterEach(() => jest.useRealTimers());

async function* lettersEvery(milliseconds: number) {
  for (const letter of 'abc') {
    jest.advanceTimersByTime(milliseconds);
    yield letter;
  }
}

test('a download that keeps moving may take longer than a minute', async () => {
  const reader = new PassThrough();
  const received = text(reader);

  await pipeUntilStalled(lettersEvery(45_000), reader);

  expect(await received).toBe('abc');
});

test('a reader who takes nothing for a minute is cut off', async () => {
  const reader = new Writable({ highWaterMark: 1, write() {} });

  const outcome = pipeUntilStalled(lettersEvery(0), reader).catch(
    error => error.code,
  );
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await outcome).toBe('ERR_STREAM_PREMATURE_CLOSE');
});
