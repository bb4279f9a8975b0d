import { ESLint } from 'eslint';

const eslint = new ESLint();

async function refusalsOf(code, filePath) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.filter(({ ruleId }) => ruleId?.startsWith('no-restricted-'));
}

describe.each(['src/example.ts', 'domain/example.ts'])('in %s', file => {
  test.each([
    'window.open(address)',
    'document.title',
    'localStorage.getItem(key)',
    'navigator.onLine',
    'crypto.randomUUID()',
    'structuredClone(job)',
    'new TextDecoder()',
    'new URL(address)',
    'AbortSignal.timeout(1000)',
    'Object.groupBy(jobs, dayOf)',
    'jobs.toSorted()',
    'new Intl.RelativeTimeFormat(locale)',
    'new Intl.ListFormat(locale)',
    'numbers.formatToParts(1)',
    "new Intl.NumberFormat(locale, { notation: 'compact' })",
    "import timezone from 'dayjs/plugin/timezone.js'",
    '__DEV__',
  ])('lint refuses %s', async code => {
    expect(await refusalsOf(code, file)).toHaveLength(1);
  });
});

test('the server may use what Node has', async () => {
  expect(await refusalsOf('jobs.toSorted()', 'server/example.ts')).toEqual([]);
});
