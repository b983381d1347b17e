/** Sets `Date.now` back by `offsetMs`, and lets it keep running. Returns the spy. */
export function mockEarlierClock(offsetMs) {
  const getTimeMs = Date.now;
  return jest.spyOn(Date, 'now').mockImplementation(() => getTimeMs() - offsetMs);
}
