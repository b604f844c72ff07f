import {
  createPendingForce,
  getRemainingMinutes,
  isForceOverridden,
  settleForce,
} from '@domain/forces';

const CHANNEL = 7;

function createPending({ rawValue = 1, durationSeconds = 900, previousRecord } = {}) {
  const command = { channel: CHANNEL, rawValue, durationSeconds, sessionId: 'a1', now: 0 };
  return createPendingForce(previousRecord, command);
}

function settleAt(seconds, record, deviceForce) {
  return settleForce({ channel: CHANNEL, record, deviceForce, now: seconds * 1000 });
}

function createConfirmed({ rawValue = 1, durationSeconds = 900 } = {}) {
  const pendingRecord = createPending({ rawValue, durationSeconds });
  return settleAt(0, pendingRecord, { rawValue, remainingSeconds: durationSeconds }).record;
}

describe('settleForce', () => {
  test('a matching report confirms a pending force', () => {
    expect(createConfirmed()).toMatchObject({
      state: 'confirmed',
      isOwn: true,
      expiresAt: 900_000,
      unsettledWrite: null,
    });
  });

  test('a report that differs by latency alone keeps the same record', () => {
    const record = createConfirmed();
    expect(settleAt(100, record, { rawValue: 1, remainingSeconds: 803 }).record).toBe(record);
  });

  test("a force delivered 29 s late stays this phone's under later latency", () => {
    const { record } = settleAt(29, createPending(), { rawValue: 1, remainingSeconds: 900 });
    expect(settleAt(133, record, { rawValue: 1, remainingSeconds: 800 }).record.isOwn).toBe(true);
  });

  test('a force without a record is foreign', () => {
    const { record } = settleAt(0, undefined, { rawValue: 1, remainingSeconds: null });
    expect(record).toMatchObject({ isOwn: false, state: 'confirmed', expiresAt: null });
  });

  test.each([
    ['another value', { rawValue: 0, remainingSeconds: 780 }],
    ['no end', { rawValue: 1, remainingSeconds: null }],
    ['a renewed duration', { rawValue: 1, remainingSeconds: 900 }],
  ])('a force with %s, found on a reconnect, is foreign', (name, deviceForce) => {
    expect(settleAt(120, { ...createConfirmed(), state: 'unknown' }, deviceForce)).toMatchObject({
      record: { isOwn: false },
      endReason: 'replaced',
    });
  });

  test("an earlier force is this phone's when the change was not executed", () => {
    const record = createPending({ rawValue: 0, previousRecord: createConfirmed() });
    expect(settleAt(10, record, { rawValue: 1, remainingSeconds: 890 }).record).toMatchObject({
      rawValue: 1,
      isOwn: true,
    });
  });

  test.each([
    ['expired', 901, createConfirmed()],
    ['cleared', 100, createConfirmed()],
    ['cleared', 100_000, createConfirmed({ durationSeconds: null })],
    ['notApplied', 10, createPending()],
    [null, 100, { ...createConfirmed(), unsettledWrite: 'release' }],
    [null, 901, { ...createConfirmed(), isOwn: false }],
  ])('a missing force has endReason=%s after %i s', (endReason, seconds, record) => {
    expect(settleAt(seconds, record, null)).toEqual({ record: null, endReason });
  });
});

describe('getRemainingMinutes', () => {
  test.each([
    [902_000, 15],
    [100_000, 2],
    [-60_000, 1],
  ])('%i ms before the end show as %i min', (expiresAt, expectedMinutes) => {
    expect(getRemainingMinutes({ expiresAt }, 0)).toBe(expectedMinutes);
  });
});

describe('isForceOverridden', () => {
  test.each([
    ['a live reading of another value', createConfirmed(), { rawValue: 0, isStale: false }, true],
    ['a live reading of the same value', createConfirmed(), { rawValue: 1, isStale: false }, false],
    ['a stale reading', createConfirmed(), { rawValue: 0, isStale: true }, false],
    ['a pending force', createPending(), { rawValue: 0, isStale: false }, false],
    ['no reading', createConfirmed(), undefined, false],
  ])('%s', (name, record, reading, expected) => {
    expect(isForceOverridden(record, reading)).toBe(expected);
  });
});
