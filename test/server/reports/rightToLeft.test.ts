import { directionOf, runsOf } from '../../../server/pdf/runs';

test.each([
  ['Arabic words run from the right', 'شركة النور', ['النور', ' ', 'شركة']],
  [
    'Arabic inside Latin turns round in place',
    'Al شركة النور Co',
    ['Al', ' ', 'النور', ' ', 'شركة', ' ', 'Co'],
  ],
  [
    'a Persian half-space parts a word and prints nothing',
    'چهل\u200cستون',
    ['ستون', 'چهل'],
  ],
  ['digits in Arabic run from the left', 'فرع ١٢', ['١', '٢', ' ', 'فرع']],
  [
    'brackets in Arabic are mirrored',
    'نور (جدة)',
    ['(', 'جدة', ')', ' ', 'نور'],
  ],
])('%s', (_name, line, fromTheLeft) => {
  const runs = runsOf(line, directionOf(line));

  expect(runs.map(run => run.text)).toEqual(fromTheLeft);
});
