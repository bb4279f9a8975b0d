/** Sends the requests together, and gives how many got each status. */
export async function countStatuses(times, send) {
  const replies = await Promise.all(
    Array.from({ length: times }, (_, turn) => send(turn)),
  );
  const counts = {};
  for (const { status } of replies) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
