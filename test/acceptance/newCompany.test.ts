import { screen } from '@testing-library/react-native';
import { fill, launchApp, restartApp, signInAs, tap } from '../support/app';
import { NEW_COMPANY } from '../support/commands';
import { Deployment } from '../support/Deployment';
import { ONE_TIME_PASSWORD } from '../support/staff';

const WHOLE_JOURNEY_MILLISECONDS = 240_000;

const deployment = new Deployment();

afterAll(() => deployment.stop());

async function signInAsFirstAdmin(password) {
  await fill('Company code', NEW_COMPANY['--code']);
  await tap('Continue');
  await signInAs({ staff: { email: NEW_COMPANY['--admin-email'] }, password });
  await fill('New password', 'my own phrase');
  await fill('Repeat new password', 'my own phrase');
  await tap('Save password');
}

async function addTechnician(name, perInstall) {
  await tap('More');
  await tap(/^Staff/);
  await tap('Add staff');
  await fill('Name', name);
  await fill('Email', 'technician@andes.test');
  await tap('Role');
  await tap(/Technician/);
  await fill('Per install', perInstall);
  await tap('Add staff');
  await tap('Done');
  await tap('Back');
}

async function addCustomerAndVehicle() {
  await tap(/^Customers/);
  await tap('Add customer');
  await fill('Name', 'Lima Cargo');
  await fill('Phone', '+51 987 654 321');
  await tap('Save customer');
  await tap('Add vehicle');
  await fill('Number plate', 'ABC-123');
  await fill('Make', 'Toyota');
  await fill('Model', 'Hilux');
  await tap('Save vehicle');
}

async function receive(phone, code, field, product) {
  await phone.show(code);
  await tap('Receive it');
  await fill(field, product);
  await tap('Receive');
}

async function bookAndCompleteInstall(phone, technician) {
  await tap('Book install');
  await tap('Technician');
  await tap(new RegExp(technician));
  await tap('Book job');
  await screen.findByText('JOB-0001 booked');
  await tap('Scan the device');
  await receive(phone, '356938035643809', 'Model', 'FMB920');
  await tap('Scan the SIM');
  await receive(phone, '8992300000000012341', 'Operator', 'Claro');
  await tap('Complete install');
  await screen.findByText('Complete this install?');
  await tap('Complete install');
  await screen.findByText('Install complete');
}

test(
  'a new company goes from company:create to its first commission through the app alone',
  async () => {
    const printed = await deployment.start(NEW_COMPANY);
    const phone = await launchApp(deployment);

    await signInAsFirstAdmin(printed.match(ONE_TIME_PASSWORD)[0]);
    await addTechnician('Luis Quispe', '45');
    await addCustomerAndVehicle();
    await bookAndCompleteInstall(phone, 'Luis Quispe');
    await restartApp(deployment, phone);
    await tap('More');
    await tap(/^Reports/);
    await tap(/^Commissions/);

    expect(await screen.findByText(/45\.00 · Luis Quispe/)).toBeVisible();
  },
  WHOLE_JOURNEY_MILLISECONDS,
);
