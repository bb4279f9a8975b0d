import { phone } from '@installbay/domain/fields';
import { checkInput } from '@installbay/domain/validation';

test('two numbers in one phone field are refused', () => {
  expect(checkInput(phone, '0711 555 118 / 0722 333 444')).toMatchObject({
    fields: { request: { code: 'severalPhones' } },
  });
});

test('the longest international number is one phone number', () => {
  const longest = '00 882 360 012 345 678';

  expect(checkInput(phone, longest)).toEqual({ output: longest });
});
