import * as v from 'valibot';
import { day, text } from '../fields';
import { because } from '../refusals';
import { FILE_FORMATS } from './files';

export const reportRequestSchema = v.object({
  from: v.optional(day),
  to: v.optional(day),
  format: v.optional(
    v.pipe(
      text,
      v.toLowerCase(),
      v.picklist(FILE_FORMATS, because('notAFileFormat')),
    ),
  ),
});
