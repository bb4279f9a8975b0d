import * as v from 'valibot';
import { email } from '../fields';
import { LIMITS } from '../limits';
import { because } from '../refusals';

const password = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.maxLength(LIMITS.nameLength, because('tooLong')),
);

export const newPassword = v.pipe(
  password,
  v.minLength(8, because('tooShort')),
);

export const signInSchema = v.object({ email, password });

export type SignInInput = v.InferOutput<typeof signInSchema>;
