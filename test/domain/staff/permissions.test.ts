import {
  PERMISSION_AREAS,
  PERMISSIONS,
  permissionsIn,
  STARTING_ROLES,
  togglePermission,
  withNeeded,
} from '@installbay/domain/permissions';
import fc from 'fast-check';

test('the areas of the checklist hold every permission once', () => {
  expect(PERMISSION_AREAS.flatMap(permissionsIn)).toEqual(PERMISSIONS);
});

test.each(Object.entries(STARTING_ROLES))(
  'the starting %s role has all that it needs',
  (_role, permissions) => {
    expect(withNeeded(permissions)).toEqual(permissions);
  },
);

test.each(['jobs.work', 'jobs.assign'])(
  '%s needs stock and customers in view',
  permission => {
    expect(togglePermission([], permission)).toEqual([
      permission,
      'stock.view',
      'customers.view',
    ]);
  },
);

test('unticking a permission unticks those that need it, and no other', () => {
  expect(togglePermission(STARTING_ROLES.office, 'customers.view')).toEqual([
    'stock.view',
    'stock.receive',
  ]);
});

test('no run of taps leaves a permission without one that it needs', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...PERMISSIONS)), taps => {
      const held = taps.reduce(togglePermission, []);
      expect(withNeeded(held)).toEqual(held);
    }),
    { seed: 7 },
  );
});
