const getSystemTime = Date.now;
let offsetMs = 0;
let clockSpy: jest.SpyInstance | undefined;

afterEach(() => {
  clockSpy?.mockRestore();
  clockSpy = undefined;
  offsetMs = 0;
});

/** Moves `Date.now()` without firing timers, as time passes for a suspended app. */
export function advanceDeviceClock(durationMs: number): void {
  offsetMs += durationMs;
  clockSpy ??= jest.spyOn(Date, 'now').mockImplementation(() => getSystemTime() + offsetMs);
}
