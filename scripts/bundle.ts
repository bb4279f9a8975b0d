import { Command } from 'commander';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import { runCommand } from '../server/commands/runCommand';
import { bundleProblems, megabytes, type Bundle } from './bundleProblems';

/** The compilers that Gradle and Xcode run. */
const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMES_COMPILER = join(
  'node_modules/hermes-compiler/hermesc',
  HERMES_COMPILERS[process.platform] ?? 'linux64-bin/hermesc',
);

function run(program: string, words: string[]): void {
  execFileSync(program, words, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function build(system: string): Bundle {
  const folder = join('build', system);
  const script = join(folder, 'index.bundle');
  const sourceMap = `${script}.map`;
  const bytecode = `${script}.hbc`;
  mkdirSync(folder, { recursive: true });

  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${system}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native builds, which leave that work to Hermes.
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  ]);
  run(HERMES_COMPILER, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecode}`,
    script,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMap, 'utf8'),
  );
  return {
    code: readFileSync(script, 'utf8'),
    modules: sources.map(path => relative('.', path).replaceAll(sep, '/')),
    bytecodeBytes: statSync(bytecode).size,
  };
}

function buildAndCheck(): void {
  for (const system of ['android', 'ios']) {
    const bundle = build(system);
    console.log(
      `${system}: ${megabytes(bundle.bytecodeBytes)} of bytecode from ${bundle.modules.length} modules`,
    );
    const problems = bundleProblems(bundle);
    if (problems.length > 0) {
      throw new Error(`the ${system} bundle ${problems.join(', and ')}`);
    }
  }
}

runCommand(
  new Command('bundle')
    .description(
      'Compiles the release bundles to Hermes bytecode in build/, and checks their size and contents.',
    )
    .action(buildAndCheck),
);
