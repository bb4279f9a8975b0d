import { readPastedList } from '@installbay/domain/stock/pastedList';

test.each(['Serie', 'Número de serie', 'N° de série'])(
  'a column headed %s holds serials',
  heading => {
    const list = `IMEI;${heading}\n356938035643809;1123570409`;

    expect(readPastedList(list, 'device').at(-1).alias).toBe('1123570409');
  },
);

test.each(['Teléfono', 'TELEFONO', 'Celular', 'Móvil', 'Téléphone'])(
  'a column headed %s holds phone numbers',
  heading => {
    const list = `ICCID;${heading}\n8957101000000012345;3005123456`;

    expect(readPastedList(list, 'sim').at(-1).alias).toBe('3005123456');
  },
);
