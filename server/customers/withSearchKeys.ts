import type { CustomerInput } from '@installbay/domain/customers/schemas';
import { digitsOf, nameKey } from '@installbay/domain/text';

export function withSearchKeys(
  input: CustomerInput,
): CustomerInput & { nameKey: string; phoneDigits: string } {
  return {
    ...input,
    nameKey: nameKey(input.name),
    phoneDigits: digitsOf(input.phone),
  };
}
