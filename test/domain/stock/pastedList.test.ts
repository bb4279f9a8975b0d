import {
  readPastedList,
  whyNotRead,
} from '@installbay/domain/stock/pastedList';

const X = '356938035643809';
const Y = '356938035643817';
const S = '8992300000000012341';

const unit = (identifier, alias = null) => ({ identifier, alias });

test.each([
  ['lines', '\n'],
  ['Windows lines', '\r\n'],
  ['commas', ','],
  ['semicolons', '; '],
  ['tabs', '\t'],
  ['spaces', ' '],
  ['blank rows', '\n\n ,,\n\t\n'],
])('a list split by %s gives every identifier', (_, separator) => {
  expect(readPastedList(X + separator + Y, 'device')).toEqual([
    unit(X),
    unit(Y),
  ]);
});

test.each([
  ['with hyphens', '35-693803-564380-9'],
  ['with spaces', '35 693803 564380 9'],
  ['in Arabic-Indic digits', '٣٥٦٩٣٨٠٣٥٦٤٣٨٠٩'],
  ['in a numbered list', `1. ${X}`],
  ['as spreadsheet text', `="${X}"`],
  ['before a year', `${X} 2024`],
])('an IMEI %s reads as the plain one', (_, text) => {
  expect(readPastedList(text, 'device')).toEqual([unit(X)]);
});

test('a leading zero is kept', () => {
  expect(readPastedList('012345678901237', 'device')).toEqual([
    unit('012345678901237'),
  ]);
});

test('the padding F of an ICCID is dropped', () => {
  expect(readPastedList(`${S}F`, 'sim')).toEqual([unit(S)]);
});

test.each([
  ['a heading', 'IMEI'],
  ['a rounded number', '3.56938E+14'],
  ['an ICCID', S],
  ['a longer number', `${X}12`],
])('%s among IMEIs is kept to be shown as skipped', (_, text) => {
  expect(readPastedList(`${text}\n${Y}`, 'device')).toEqual([
    { text },
    unit(Y),
  ]);
});

test.each([
  ['35693803564382', ', '],
  ['35693803564382', ' '],
  ['3,56938E+14', ';'],
])('%s does not hide in a row split by "%s"', (text, separator) => {
  expect(readPastedList([X, text, Y].join(separator), 'device')).toEqual([
    unit(X),
    unit(Y),
    { text },
  ]);
});

test.each([
  [`IMEI:${X};SN:AB12`, 'AB12'],
  [`SN:1100000001;I:${X};B:007;`, '1100000001'],
])('%s brings its serial', (text, serial) => {
  expect(readPastedList(text, 'device')).toEqual([unit(X, serial)]);
});

test('a serial too long to save does not cost its IMEI', () => {
  expect(readPastedList(`IMEI:${X};SN:${'A'.repeat(201)}`, 'device')).toEqual([
    unit(X),
  ]);
});

test('a column headed Serial gives each device its serial, past a quoted comma', () => {
  const list = `Model,Serial no,IMEI\n"FMB920, 2G",G6-20417,${X}`;

  expect(readPastedList(list, 'device')).toContainEqual(unit(X, 'G6-20417'));
});

test('a column headed MSISDN gives each SIM its phone number', () => {
  const list = `ICCID\tIMSI\tMSISDN\n${S}\t639020000000001\t+254 700 000 118`;

  expect(readPastedList(list, 'sim').slice(1)).toEqual([
    unit(S, '+254 700 000 118'),
  ]);
});

test.each(['Serial', 'IMSI'])(
  '15 digits under the heading %s are not a second device',
  heading => {
    const [, ...lines] = readPastedList(`IMEI;${heading}\n${X};${Y}`, 'device');

    expect(lines).toMatchObject([{ identifier: X }]);
  },
);

test('row numbers headed S/N are not taken for serials', () => {
  expect(readPastedList(`S/N,IMEI\n1,${X}`, 'device')).toContainEqual(unit(X));
});

test('a phone number that a spreadsheet has rounded is left out', () => {
  expect(readPastedList(`ICCID,Phone\n${S},2.54700E+11`, 'sim')).toContainEqual(
    unit(S),
  );
});

test('a whole inventory is refused before it is read', () => {
  expect(whyNotRead(`${X}\n`.repeat(5000)).code).toBe('batchTooLarge');
});
