import { createAction } from '@reduxjs/toolkit';

/** The server answered 403, so the role on this phone is out of date. */
export const permissionRefused = createAction('session/permissionRefused');
