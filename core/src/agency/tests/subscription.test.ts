import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../calendar/dates';
import { confirmsName } from '../../deletion/confirmation';
import { buyLocally, readLocalReceipt, renewLocally, writeLocalReceipt } from '../../billing/local-receipts';
import { entitlementOf, readOnlyDaysLeft } from '../subscription';
import { isPaid, monthsAfter, nextCheck, productOf, seatsOfProduct, settle } from '../../billing/purchases';

const END = '2027-02-10T12:00:00.000Z';
const at = (days, ms = 0) => new Date(Date.parse(END) + days * DAY_MS + ms);
const purchase = (changes = {}) => ({
  store: 'app_store',
  reference: 'a',
  boughtAt: '2027-01-10T12:00:00.000Z',
  sandbox: 0,
  status: 'active',
  seats: 5,
  seatsPending: null,
  periodEnd: END,
  renews: 1,
  ...changes,
});
const stateAt = (subscription, now) => entitlementOf(subscription, 0, now).subscriptionState;
const anySeats = fc.integer({ min: 1, max: 30 });

describe('entitlement', () => {
  test('a plan that does not renew is read-only for exactly 30 × 24 hours, then locked', () => {
    const states = [at(0, -1), at(0), at(30, -1), at(30)].map((now) => stateAt(purchase({ renews: 0 }), now));
    expect(states).toEqual(['active', 'lapsed_readonly', 'lapsed_readonly', 'locked']);
  });

  test('a renewing plan waits for the word of its store', () => {
    expect(stateAt(purchase(), at(90))).toBe('active');
    expect(stateAt(purchase({ status: 'grace' }), at(50))).toBe('grace');
  });

  test('a reduction applies at renewal, and then asks for a choice if too many agents are active', () => {
    const reducing = purchase({ seatsPending: 3 });
    expect(entitlementOf(reducing, 4, at(0, -1))).toMatchObject({
      seatsPaid: 5,
      seatsPending: 3,
      mustChooseAgents: false,
    });
    expect(entitlementOf(reducing, 4, at(0))).toMatchObject({
      seatsPaid: 3,
      seatsPending: null,
      mustChooseAgents: true,
    });
  });

  test('days left run from 30 to 1', () => {
    const left = [at(-2), at(0), at(1), at(30, -1), at(31)].map((now) =>
      readOnlyDaysLeft(at(30).toISOString(), now),
    );
    expect(left).toEqual([30, 30, 29, 1, 1]);
  });
});

describe('a report from a store', () => {
  const expired = purchase({ status: 'ended' });

  test('an expiry after a long billing retry still leaves 30 days of reading', () => {
    const settled = settle(purchase({ status: 'grace' }), expired, at(60));
    expect(entitlementOf(settled, 0, at(60))).toMatchObject({
      subscriptionState: 'lapsed_readonly',
      locksAt: at(90).toISOString(),
    });
  });

  test('hearing of an expiry again never moves the day of locking', () => {
    fc.assert(
      fc.property(fc.nat(100), fc.nat(100), (first, later) => {
        const settled = settle(purchase(), expired, at(first));
        expect(settle(settled, expired, at(first + later))).toEqual(settled);
      }),
    );
  });

  test('another purchase takes over only if it is paid, and newer than a running plan', () => {
    const older = purchase({ reference: 'b', boughtAt: '2027-01-01T00:00:00.000Z' });
    const newer = purchase({ reference: 'b', boughtAt: '2027-01-20T00:00:00.000Z' });
    expect(settle(purchase(), newer, at(-5))).toEqual(newer);
    expect(settle(purchase(), older, at(-5))).toBeNull();
    expect(settle(expired, older, at(1))).toEqual(older);
    expect(settle(purchase(), { ...newer, status: 'ended' }, at(-5))).toBeNull();
    expect(settle(purchase(), { ...newer, sandbox: 1 }, at(-5))).toBeNull();
    expect(settle(null, expired, at(1))).toBeNull();
  });

  test.each([
    ['daily', purchase(), at(-5), at(-4)],
    ['when the period ends', purchase(), at(0, -60_000), at(0)],
    ['hourly while a renewal is overdue', purchase(), at(0), at(0, 3_600_000)],
    ['daily during billing retry', purchase({ status: 'grace' }), at(2), at(3)],
    ['daily while read-only', expired, at(2), at(3)],
    ['no more once locked', expired, at(30), null],
    ['never for a granted plan', purchase({ store: 'granted', renews: 0 }), at(-5), null],
  ])('the store is asked %s', (_, held, now, expected) => {
    expect(nextCheck(held, now)).toBe(expected?.toISOString() ?? null);
  });

  test('only the thirty products have seats', () => {
    expect([1, 30, 0, 31].map((seats) => seatsOfProduct(productOf(seats)))).toEqual([1, 30, null, null]);
  });
});

describe('local receipts', () => {
  test('read back as written', () => {
    fc.assert(
      fc.property(anySeats, fc.boolean(), fc.uuid(), (seats, renews, unique) => {
        expect(readLocalReceipt(writeLocalReceipt({ seats, renews }, unique))).toEqual({ seats, renews });
      }),
    );
  });

  test.each(['0:a', '31:a', '5', '5:', 'x:a', '-1:a', '1.5:a', `5:${'a'.repeat(501)}`])(
    'refuse %s',
    (receipt) => {
      expect(readLocalReceipt(receipt)).toBeNull();
    },
  );

  test('a month after the 31st is the end of a shorter month', () => {
    expect(monthsAfter('2027-01-31T08:00:00.000Z', 1)).toBe('2027-02-28T08:00:00.000Z');
    expect(monthsAfter('2027-12-15T08:00:00.000Z', 1)).toBe('2028-01-15T08:00:00.000Z');
  });

  test('a purchase never takes seats away before the renewal, and always gives them from it on', () => {
    fc.assert(
      fc.property(anySeats, anySeats, fc.nat(400), (before, after, days) => {
        const first = buyLocally(null, { seats: before, renews: true }, 'a', at(0));
        const second = buyLocally(first, { seats: after, renews: true }, 'b', at(days));
        expect(entitlementOf(second, 0, at(days)).seatsPaid).toBe(Math.max(before, after));
        const renewal = new Date(second.periodEnd);
        expect(renewal > at(days)).toBe(true);
        expect(renewLocally(second, renewal)).toMatchObject({ seats: after, seatsPending: null });
      }),
    );
  });

  test('fewer seats after a lapse start at once', () => {
    const lapsed = buyLocally(null, { seats: 5, renews: false }, 'a', at(0));
    expect(isPaid(lapsed, at(40))).toBe(false);
    expect(buyLocally(lapsed, { seats: 2, renews: false }, 'b', at(40))).toMatchObject({
      seats: 2,
      seatsPending: null,
    });
  });
});

test('a typed name may differ only in what cannot be seen', () => {
  expect(confirmsName(' Cafe\u0301 Live ', 'Café  Live')).toBe(true);
  expect(confirmsName('café live', 'Café Live')).toBe(false);
});
