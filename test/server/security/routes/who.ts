// Spelled out, so that the table does not agree with the server merely by copying it.
export const ADMIN = ['admin'];
export const OFFICE = ['admin', 'office'];
export const FITTERS = ['admin', 'technician'];
export const STORE = ['admin', 'storekeeper'];
export const OFFICE_AND_FITTERS = ['admin', 'office', 'technician'];
export const ALL_STAFF = ['admin', 'office', 'technician', 'storekeeper'];
export const ANYONE = [...ALL_STAFF, 'nobody'];
