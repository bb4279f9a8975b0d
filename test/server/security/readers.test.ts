import { readAmount } from '@installbay/domain/amounts';
import { readCode } from '@installbay/domain/stock/codes';
import { matchField } from '@installbay/domain/stock/matchField';
import { readPastedList } from '@installbay/domain/stock/pastedList';
import fc from 'fast-check';
import { awkwardText, RUNS } from './awkward';

const MANY_RUNS = { ...RUNS, numRuns: RUNS.numRuns * 100 };

/** Real fragments among awkward text, some repeated at length to bring out a slow pattern. */
function jumbleOf(...fragments) {
  const fragment = fc.constantFrom(...fragments);
  return fc
    .array(
      fc.oneof(
        fragment,
        fragment,
        awkwardText,
        fragment.map(text => text.repeat(300)),
      ),
      { maxLength: 6 },
    )
    .map(parts => parts.join(''));
}

const scans = jumbleOf(
  '356938035643809',
  '8992300000000012341',
  '3.56938E+14',
  ']C1',
  'IMEI:',
  'SN:',
  '35 ',
  ...'9F-;,"\t\n\x1d',
);
const amounts = jumbleOf('1', '500', '00', ',000', ...".,' ٫٬٥-e²");

test('whatever is scanned, only well-formed identifiers are found in it', () => {
  fc.assert(
    fc.property(scans, scan => {
      const { device, sim } = readCode(scan).identifiers;
      expect(device.filter(imei => !/^\d{15}$/.test(imei))).toEqual([]);
      expect(sim.filter(iccid => !/^\d{19,20}$/.test(iccid))).toEqual([]);
    }),
    MANY_RUNS,
  );
});

test.each(['device', 'sim'])('no scan or paste breaks the %s field', kind => {
  fc.assert(
    fc.property(scans, scan => {
      expect(matchField([scan], kind)).toHaveProperty('found');
      expect(() => readPastedList(scan, kind)).not.toThrow();
    }),
    MANY_RUNS,
  );
});

test.each(['en-KE', 'fr-FR', 'ar-EG'])(
  'in %s, whatever is typed is an amount or a refusal',
  locale => {
    fc.assert(
      fc.property(amounts, typed => {
        const { amount, refusal } = readAmount(typed, locale);
        expect(amount ?? refusal.code).toMatch(
          /^(\d+\.\d\d|required|notAnAmount|amountInDoubt)$/,
        );
      }),
      MANY_RUNS,
    );
  },
);
