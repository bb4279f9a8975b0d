import { addDevice, addSim } from '../../../support/records';
import { on, only, PAGE, unique } from './examples';
import { ALL_STAFF, STORE } from './who';

function deviceDetails() {
  return {
    imei: `350000000${unique()}`,
    model: 'Concox GT06N',
    serial: `SN${unique()}`,
  };
}

function simDetails() {
  return {
    iccid: `8992300000000${unique()}`,
    operator: 'Airtel',
    msisdn: `0733${unique()}`,
  };
}

function unitRows(path, addUnit, details) {
  return [
    [
      `GET ${path}`,
      ALL_STAFF,
      only({ ...PAGE, status: 'in_stock', productId: '' }),
    ],
    [`GET ${path}/:id`, ALL_STAFF, on(addUnit)],
    [`GET ${path}/:id/movements`, ALL_STAFF, on(addUnit, PAGE)],
    [`POST ${path}`, ALL_STAFF, () => ({ input: details() })],
    [
      `POST ${path}/batch`,
      ALL_STAFF,
      () => {
        const [identifier, product, alias] = Object.values(details());
        return { input: { product, units: [{ identifier, alias }] } };
      },
    ],
    [
      `PUT ${path}/:id`,
      STORE,
      company => on(addUnit, { ...details(), note: 'Mistyped' })(company),
    ],
    [
      `POST ${path}/:id/status`,
      STORE,
      on(addUnit, { status: 'faulty', note: 'Dead on arrival' }),
    ],
    [`DELETE ${path}/:id`, STORE, on(addUnit)],
  ];
}

export const stockRows = [
  ...unitRows('/devices', addDevice, deviceDetails),
  ...unitRows('/sims', addSim, simDetails),
  ['GET /units', ALL_STAFF, only({ code: '356938035643809', kind: 'device' })],
  ['POST /units/check', ALL_STAFF, only({ identifiers: ['356938035643809'] })],
  ['GET /products', ALL_STAFF, only({ ...PAGE, kind: 'device', low: 'true' })],
  [
    'PUT /products/:id',
    STORE,
    async company => {
      const name = `GV${unique()}`;
      await addDevice(company, { model: name });
      const { items } = await company.admin.read(`/products?q=${name}`);
      return { id: items[0].id, input: { name, minimum: 5, merge: true } };
    },
  ],
];
