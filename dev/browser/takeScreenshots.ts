import { Command } from 'commander';
import { runCommand } from '../../server/commands/runCommand';
import { launchChromium, PreviewPhone } from './PreviewPhone';

async function takeScreenshots({
  preview,
}: {
  preview: string;
}): Promise<void> {
  const browser = await launchChromium();

  const technician = await PreviewPhone.open(browser, preview);
  await technician.signIn('savanna', 'technician@savanna.test');
  await technician.screenshot('docs/images/technician-home.png');
  for (const name of [/Next job/, 'Scan the device', 'Scan the SIM']) {
    await technician.tap(name);
  }
  await technician.see('Safaricom');
  await technician.screenshot('docs/images/job.png');
  await technician.tap('Complete install');
  await technician.screenshot('docs/images/confirm.png');

  const admin = await PreviewPhone.open(browser, preview);
  await admin.signIn('savanna', 'admin@savanna.test');
  await admin.screenshot('docs/images/office-home.png');
  await admin.tap('Renewals');
  await admin.screenshot('docs/images/renewals.png');

  await browser.close();
}

runCommand(
  new Command('screenshots')
    .description(
      'Takes the README’s pictures again, from a running `npm run dev`.',
    )
    .option(
      '--preview <address>',
      'where the preview is',
      'http://localhost:5173/',
    )
    .action(takeScreenshots),
);
