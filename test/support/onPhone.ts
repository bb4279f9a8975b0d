import { screen, waitFor } from '@testing-library/react-native';
import { Root } from '@/Root';
import { fakePhone, type FakePhone } from '../fakes/fakePhone';
import { fill, launchApp, launchAs, signInAs, startCompany, tap } from './app';
import { clientFor } from './client';
import type { TestCompany } from './company';
import { addDevice, addSim, bookInstall } from './records';

export const BANNER = 'Viewing saved data';
export const NO_CONNECTION = 'No connection – try again';
export const LOCKED = 'Installbay is locked';

export function storedKeys(phone: FakePhone, part: string) {
  return [...phone.stored.keys()].filter(key => key.includes(part));
}

export function untilStored(phone: FakePhone, part: string) {
  return waitFor(() => expect(storedKeys(phone, part)).not.toEqual([]));
}

export function untilGone(text: string | RegExp) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** A technician on Home, with one install that is ready to complete and is saved on the phone. */
export async function technicianAtHome(config = {}) {
  const company = await startCompany();
  const device = await addDevice(company);
  const sim = await addSim(company);
  const booking = { deviceId: device.id, simId: sim.id };
  const install = await bookInstall(company, { device, sim, booking });
  const phone = await launchAs(company, install.technician, { config });
  await untilStored(phone, 'getHome');
  await untilStored(phone, install.job.id);
  return { company, phone, ...install };
}

/** A technician who has just typed their password on a new phone. */
export async function justSignedIn({ hasFingerprint = true } = {}) {
  const company = await startCompany();
  const install = await bookInstall(company);
  const phone = Object.assign(fakePhone(), { hasFingerprint });
  await launchApp(company, { phone });
  await fill('Company code', company.settings.code);
  await tap('Continue');
  await signInAs(install.technician);
  await screen.findByText(/Next job/);
  return { company, phone, ...install };
}

export async function withLockOn() {
  const signedIn = await justSignedIn();
  await tap('Turn on the lock');
  await signedIn.phone.touchSensor('success');
  return signedIn;
}

/** Sets a fault. The app's time-out is cut short only now, and only where no reply will come. */
export function breakServer(company: TestCompany, fault) {
  if (fault === 'timeOut') {
    screen.UNSAFE_getByType(Root).props.config.requestTimeoutMilliseconds = 50;
  }
  return company.setFault(fault);
}

/** Ends the phone's sign-in on the server, without telling the phone. */
export function expireSignIn(company: TestCompany, phone: FakePhone) {
  return clientFor(company.settings.apiBase, phone.token).save('/auth/logout');
}

export function editJobAsOffice({ admin }: TestCompany, job, changes) {
  return admin.put(`/jobs/${job.id}`, { ...job, ...changes });
}
