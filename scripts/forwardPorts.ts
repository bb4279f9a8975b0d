import { Command } from 'commander';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { runCommand } from '../server/commands/runCommand';

/** The registry and the demo companies of `npm run dev`. React Native forwards Metro's port itself. */
const PORTS = [4000, 4001, 4002, 4003];

function adb(...words: string[]): string {
  const sdk = process.env.ANDROID_HOME;
  const program = sdk ? join(sdk, 'platform-tools', 'adb') : 'adb';
  return execFileSync(program, words, { encoding: 'utf8' });
}

function forwardPorts(): void {
  const devices = adb('devices').match(/^\S+(?=\tdevice\b)/gm);
  if (!devices) {
    throw new Error(
      'connect a phone with USB debugging on, or start an emulator',
    );
  }
  for (const device of devices) {
    for (const port of PORTS) {
      adb('-s', device, 'reverse', `tcp:${port}`, `tcp:${port}`);
    }
    console.log(`${device} reaches ports ${PORTS.join(', ')} on localhost.`);
  }
}

runCommand(
  new Command('android:ports')
    .description('Lets each connected Android device reach the dev servers.')
    .action(forwardPorts),
);
