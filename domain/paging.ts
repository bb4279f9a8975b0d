import * as v from 'valibot';
import { shortText, text } from './fields';
import { LIMITS } from './limits';
import { because } from './refusals';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** What every list takes. Spread `pageSchema.entries` to add filters. */
export const pageSchema = v.object({
  q: v.optional(shortText),
  cursor: v.optional(text),
  limit: v.optional(
    v.pipe(
      v.string(),
      v.digits(),
      v.transform(Number),
      v.minValue(1, because('tooSmall')),
      v.maxValue(LIMITS.pageRows, because('tooLarge')),
    ),
  ),
});

export type PageRequest = v.InferOutput<typeof pageSchema>;
