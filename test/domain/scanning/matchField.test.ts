import { hasValidCheckDigit } from '@installbay/domain/stock/codes';
import { matchField } from '@installbay/domain/stock/matchField';

const IMEI = '356938035643809';
const OTHER_IMEI = '356938035643817';
const ICCID = '8992300000000012341';

test.each([
  ['with a trailing newline', `${IMEI}\r\n`],
  ['after a scanner’s ]C1 prefix', `]C1${IMEI}`],
  ['after a GS control character', `\u001d${IMEI}`],
  ['grouped with hyphens', '35-693803-564380-9'],
  ['grouped with spaces', '35 693803 564380 9'],
  ['grouped with non-breaking spaces', '35\u00a0693803\u00a0564380\u00a09'],
  ['in Arabic-Indic digits', '٣٥٦٩٣٨٠٣٥٦٤٣٨٠٩'],
  ['labelled before a serial', `IMEI:${IMEI};SN:AB12`],
  ['among other fields', `SN:1100000001;I:${IMEI};B:007;`],
  ['followed by a year', `${IMEI} 2024`],
  ['grouped after a model name', 'FMB920 35 693803 564380 9'],
  ['inside a web address', `https://example.com/device?imei=${IMEI}`],
  ['twice over', `${IMEI} ${IMEI}`],
])('an IMEI is found %s', (_, code) => {
  expect(matchField([code], 'device')).toMatchObject({ identifier: IMEI });
});

test('an IMEI keeps its leading zero', () => {
  expect(matchField(['012345678901237'], 'device')).toMatchObject({
    identifier: '012345678901237',
  });
});

test.each([
  [`IMEI:${IMEI};SN:AB12`, 'AB12'],
  [`SN:1100000001;I:${IMEI};B:007;`, '1100000001'],
])('the serial in %s comes along, for receiving', (code, serial) => {
  expect(matchField([code], 'device')).toMatchObject({ serial });
});

test('the F that pads an ICCID is dropped', () => {
  expect(matchField([`${ICCID}F`], 'sim')).toMatchObject({ identifier: ICCID });
});

test('an IMEI and the year after it are never joined into an ICCID', () => {
  expect(matchField([`${IMEI} 2024`], 'sim')).toMatchObject({
    found: 'none',
    look: 'imei',
  });
});

test('a code with an IMEI and an ICCID gives this field’s, and the other as a companion', () => {
  expect(matchField([`${IMEI};${ICCID}`], 'sim')).toMatchObject({
    identifier: ICCID,
    companion: IMEI,
  });
});

test('a code with two IMEIs gives both to choose from', () => {
  expect(matchField([`${IMEI},${OTHER_IMEI}`], 'device')).toEqual({
    found: 'several',
    identifiers: [IMEI, OTHER_IMEI],
  });
});

test('of the barcodes on a box, the one that fits the field is taken', () => {
  expect(
    matchField(['4006381333931', '1123570409', IMEI], 'device'),
  ).toMatchObject({ identifier: IMEI });
});

test.each([
  [ICCID, 'iccid'],
  ['4006381333931', 'productBarcode'],
  ['https://example.com/manual', 'link'],
  [`${IMEI}12`, 'number'],
  [IMEI.slice(1), 'number'],
  ['3.56938E+14', 'rounded'],
  ['8,992300000000012E+18', 'rounded'],
])('%s does not fit the device field, and looks like: %s', (code, look) => {
  expect(matchField([code], 'device')).toMatchObject({ found: 'none', look });
});

test('a code that holds no identifier may still be a serial', () => {
  expect(matchField([' G6-20417\n'], 'device')).toMatchObject({
    possibleAliases: ['G6-20417'],
  });
});

test('an IMEI with a wrong check digit is still an IMEI', () => {
  expect(matchField(['356938035643801'], 'device')).toMatchObject({
    identifier: '356938035643801',
  });
});

test.each([
  [IMEI, true],
  ['356938035643801', false],
])('the check digit of %s is right: %s', (imei, isRight) => {
  expect(hasValidCheckDigit(imei)).toBe(isRight);
});
