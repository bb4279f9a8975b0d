import { createWording, type Wording } from '@installbay/domain/wording';

/** For the registry and the commands, which speak for no company. */
export const english: Wording = createWording({
  locale: 'en',
  currency: 'USD',
  timeZone: 'UTC',
});
