import type { Unit } from '@installbay/domain/stock/types';
import type { Context } from '../../server/context';
import { receiveUnit } from '../../server/stock/receiveUnit';
import {
  SAMPLE_ICCID,
  SAMPLE_IMEI,
  SAMPLE_SERIAL,
  SPARE_IMEI,
  withCheckDigit,
} from './sampleUnits';
import type { Story } from './Story';

/** The second model and the second operator are below their minimum. */
const SHELF_COUNTS = [32, 4, 14];

export function receiveSomeDevice(
  { dice, business }: Story,
  context: Context,
  known: { imei?: string; model?: string; serial?: string } = {},
): Promise<Unit> {
  return receiveUnit(context, 'device', {
    imei: known.imei ?? withCheckDigit(dice.fill('35693804######')),
    model: known.model ?? dice.pick(business.deviceModels),
    serial: known.serial ?? dice.fill('11########'),
  });
}

export function receiveSomeSim(
  { dice, business }: Story,
  context: Context,
  known: { iccid?: string; operator?: string } = {},
): Promise<Unit> {
  return receiveUnit(context, 'sim', {
    iccid: known.iccid ?? dice.fill(business.iccidPrefix.padEnd(19, '#')),
    operator: known.operator ?? dice.pick(business.operators),
    msisdn: dice.fill(`${business.phonePrefix} ### ###`),
  });
}

/** What is on the shelf today. */
export function planShelf(story: Story): void {
  const { deviceModels, operators } = story.business;
  const storekeeper = story.someone('storekeeper');

  function deliver(
    count = 0,
    receive: (context: Context) => Promise<Unit>,
  ): void {
    for (let unit = 0; unit < count; unit += 1) {
      story.at(
        story.moment(-story.dice.between(3, 20), 9),
        storekeeper,
        receive,
      );
    }
  }

  deviceModels.forEach((model, index) =>
    deliver(SHELF_COUNTS[index], context =>
      receiveSomeDevice(story, context, { model }),
    ),
  );
  operators.forEach((operator, index) =>
    deliver(SHELF_COUNTS[index], context =>
      receiveSomeSim(story, context, { operator }),
    ),
  );
  story.at(story.moment(-2, 9), storekeeper, async context => {
    await receiveSomeDevice(story, context, {
      imei: SAMPLE_IMEI,
      serial: SAMPLE_SERIAL,
      model: deviceModels[0],
    });
    await receiveSomeDevice(story, context, {
      imei: SPARE_IMEI,
      model: deviceModels[0],
    });
    await receiveSomeSim(story, context, {
      iccid: SAMPLE_ICCID,
      operator: operators[0],
    });
  });
}
