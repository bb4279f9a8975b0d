import { launchAs, tap } from '../../support/app';
import { bookInstall } from '../../support/records';

export const IMEI = '356938035643809';
export const GROUPED_IMEI = '35 693803 564380 9';
export const ICCID = '8992300000000012341';

/** Books an install and opens it from its technician's Home. */
export async function openInstall(company, given = {}, launch = {}) {
  const install = await bookInstall(company, given);
  const phone = await launchAs(company, install.technician, launch);
  await tap(/Next job/);
  return { ...install, phone };
}

export async function scanDevice(phone, ...codes: string[]) {
  await tap('Scan the device');
  await phone.show(...codes);
}
