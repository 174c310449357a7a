/** A running clock that a test can move. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
    setTime(isoTime) {
      offsetMs = Date.parse(isoTime) - Date.now();
    },
    reset() {
      offsetMs = 0;
    },
  };
}
