import { billingRows } from './billing';
import { customerRows } from './customers';
import { jobRows } from './jobs';
import { staffRows } from './staff';
import { stockRows } from './stock';

/**
 * Every route of a company's server, as `[route, who may call it, example]`. An example takes the
 * company and the caller, makes the records that it needs, and gives a request that succeeds.
 */
export const ROUTES = [
  ...billingRows,
  ...customerRows,
  ...jobRows,
  ...staffRows,
  ...stockRows,
];

export function call(client, route, { id, input }, headers = {}) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(':id', () => id);
  return ['GET', 'HEAD'].includes(method)
    ? client.request(method, `${path}?${queryOf(input)}`, undefined, headers)
    : client.request(method, path, input, headers);
}

/** A list becomes a repeated parameter. */
function queryOf(input) {
  return new URLSearchParams(
    Object.entries(input ?? {}).flatMap(([name, values]) =>
      [values]
        .flat()
        .map(value => [
          name,
          typeof value === 'string' ? value : JSON.stringify(value),
        ]),
    ),
  );
}
