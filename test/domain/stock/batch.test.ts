import {
  addLines,
  replaceLine,
  tally,
  unitsInCode,
  whyNotKeep,
} from '@installbay/domain/stock/batch';

const X = '356938035643809';
const Y = '356938035643817';

const unit = (identifier, alias = null) => ({ identifier, alias });
const units = count =>
  Array.from({ length: count }, (_, index) => unit(String(index)));

test('a code holding two IMEIs gives both, and its one serial to neither', () => {
  expect(unitsInCode(`SN:AB12;${X};${Y}`, 'device')).toEqual([
    unit(X),
    unit(Y),
  ]);
});

test('the latest line goes on top', () => {
  expect(addLines([unit(X)], [unit(Y)])).toEqual([unit(Y), unit(X)]);
});

test('a repeat counts once and does not erase the serial', () => {
  expect(addLines([unit(X, 'AB12')], [unit(X), unit(X)])).toEqual([
    unit(X, 'AB12'),
  ]);
});

test('a repeat brings the serial that was missing', () => {
  expect(addLines([unit(X)], [unit(X, 'AB12')])).toEqual([unit(X, 'AB12')]);
});

test('mending a line into one that is already there leaves one', () => {
  const typo = { text: '35693803564380' };

  expect(replaceLine([typo, unit(X)], typo, unit(X))).toEqual([unit(X)]);
});

test('a heading does not count towards the 1,000 units of a batch', () => {
  expect(whyNotKeep([{ text: 'IMEI' }, ...units(1000)])).toBeNull();
});

test('a batch cannot hold 1,001 units', () => {
  expect(whyNotKeep(units(1001))).toMatchObject({ code: 'batchTooLarge' });
});

test('the tally counts each line as new, not checked or skipped', () => {
  const findings = new Map([
    ['0', null],
    ['1', { status: 'faulty' }],
  ]);

  expect(tally([{ text: 'IMEI' }, ...units(3)], findings)).toEqual([
    { state: 'new', total: 1 },
    { state: 'unchecked', total: 1 },
    { state: 'skipped', total: 2 },
  ]);
});
