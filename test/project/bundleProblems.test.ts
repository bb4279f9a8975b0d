import { DEV_PASSWORD } from '../../dev/logins';
import { bundleProblems } from '../../scripts/bundleProblems';

const CLEAN = {
  code: 'signIn(email, password)',
  modules: ['src/Root.tsx', 'node_modules/library/dev/index.js'],
  bytecodeBytes: 5_999_999,
};

test('a small bundle of app code and libraries may be released', () => {
  expect(bundleProblems(CLEAN)).toEqual([]);
});

test('a bundle of 6 MB is refused', () => {
  expect(bundleProblems({ ...CLEAN, bytecodeBytes: 6_000_000 })).toEqual([
    'is not under 6.00 MB',
  ]);
});

test.each(['dev/faults.ts', 'test/fakes/fakePhone.tsx'])(
  'a bundle that holds %s is refused',
  path => {
    expect(bundleProblems({ ...CLEAN, modules: [path] })).toEqual([
      `holds the module ${path}`,
    ]);
  },
);

test.each([DEV_PASSWORD, 'admin@savanna.test'])(
  'a bundle that holds the demo login %s is refused',
  login => {
    expect(bundleProblems({ ...CLEAN, code: `signIn("${login}")` })).toEqual([
      `holds the demo login ${login}`,
    ]);
  },
);
