import {
  LARGEST_READ,
  LARGEST_TOTAL,
  MOST_READS,
  readsSucceeded,
  savedReadsSlice,
} from '@/store/savedReads.slice';

/** Saves one read a second, of each given size, and gives the keys that are kept. */
function keptOf(sizes: number[]) {
  let reads = savedReadsSlice.getInitialState();
  sizes.forEach((size, index) => {
    const replies = { [`read${index}`]: ['x'.repeat(size - '[""]'.length)] };
    const savedAt = new Date(index * 1000).toISOString();
    reads = savedReadsSlice.reducer(
      reads,
      readsSucceeded({ replies, savedAt }),
    );
  });
  return Object.keys(reads);
}

test('a reply that is too large to read back is not saved', () => {
  expect(keptOf([LARGEST_READ, LARGEST_READ + 1])).toEqual(['read0']);
});

test.each([
  ['size', 10, LARGEST_TOTAL / 10],
  ['number', MOST_READS, 10],
])(
  'past the limit on their %s, the oldest read goes',
  (_limit, count, size) => {
    const kept = keptOf(Array(count + 1).fill(size));

    expect(kept).toHaveLength(count);
    expect(kept).not.toContain('read0');
  },
);
