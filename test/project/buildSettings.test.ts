import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const COMPILE = `
  const [babel, file, configFile] = process.argv.slice(1);
  require(babel).transformFileSync(file, { configFile }).code`;

let folder;

// The settings are read from the working folder, so this one stands for a fresh clone.
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'installbay-'));
  copyFileSync('.env.development', join(folder, '.env.development'));
});
afterEach(() => rmSync(folder, { recursive: true }));

function compileApp(NODE_ENV) {
  const paths = ['node_modules/@babel/core', 'App.tsx', 'babel.config.js'];
  return spawnSync(
    process.execPath,
    ['--print', COMPILE, ...paths.map(path => resolve(path))],
    { cwd: folder, env: { NODE_ENV }, encoding: 'utf8' },
  );
}

test('a debug build with no .env reaches the dev registry', () => {
  expect(compileApp('development').stdout).toContain('http://localhost:4000');
});

test('a release build with no .env stops and names a missing setting', () => {
  const { status, stderr } = compileApp('production');

  expect(status).toBe(1);
  expect(stderr).toContain('"DEMO_URL" is not defined in .env');
});

test('a release build takes its addresses from .env alone', () => {
  copyFileSync('.env.example', join(folder, '.env'));

  const { stdout } = compileApp('production');

  expect(stdout).toContain('https://registry.installbay.example');
  expect(stdout).not.toContain('localhost');
});
