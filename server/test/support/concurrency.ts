export function runConcurrently(count, action) {
  return Promise.all(Array.from({ length: count }, (_, index) => action(index)));
}

/** Returns the number of responses for each status code. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
