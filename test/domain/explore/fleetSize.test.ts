import { readFleetSize } from '@installbay/domain/quotes/schemas';

test.each(['1200', ' 1200 ', '1,200', '1.200', '1 200', '١٢٠٠'])(
  '"%s" is a fleet of 1200',
  typed => {
    expect(readFleetSize(typed)).toBe(1200);
  },
);

test.each(['12.5', '100-200', '-5', 'many'])(
  '"%s" is not read as a fleet size',
  typed => {
    expect(readFleetSize(typed)).toBe(typed);
  },
);
