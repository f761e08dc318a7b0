import { expect, test } from 'vitest';
import { leadOf, lastCloseOf } from '../briefing';

const finishedThrough = '2027-04-03';

test('the last finished day is set against its share of the targets, whatever the running day holds', () => {
  const close = lastCloseOf([
    { curve: [0, 100, 200, 350, 360], target: 3_000, finishedThrough },
    { curve: [0, 10, 20, 30, 30], target: null, finishedThrough },
  ]);
  expect(close).toEqual({
    from: finishedThrough,
    through: finishedThrough,
    diamonds: 160,
    targetedDiamonds: 150,
    pace: 100,
  });
});

test('readings that are days apart are reported as one stretch', () => {
  const close = lastCloseOf([{ curve: [0, 100, null, 350], target: 3_000, finishedThrough }]);
  expect(close).toMatchObject({ from: '2027-04-02', through: finishedThrough, diamonds: 250, pace: 200 });
});

test('a creator whose figures stop early is not held against the pace', () => {
  const close = lastCloseOf([
    { curve: [0, 100, 200, 300], target: 3_000, finishedThrough },
    { curve: [0, 100], target: 3_000, finishedThrough: '2027-04-01' },
    { curve: [0], target: 3_000, finishedThrough: null },
  ]);
  expect(close).toMatchObject({ diamonds: 100, targetedDiamonds: 100, pace: 100 });
});

test('what the figures do not say is unknown, not zero', () => {
  expect(lastCloseOf([])).toBeNull();
  expect(lastCloseOf([{ curve: [0, 50], target: 3_000, finishedThrough: null }])).toBeNull();
  expect(lastCloseOf([{ curve: [0, null, null, null, 400], target: null, finishedThrough }])).toMatchObject({
    diamonds: null,
    targetedDiamonds: null,
    pace: null,
  });
});

test('the lead is over the targets, or counts everyone once there is a goal', () => {
  const close = {
    from: '2027-04-08',
    through: '2027-04-09',
    diamonds: 5_000,
    targetedDiamonds: 2_500,
    pace: 2_000,
  };
  expect([leadOf(close, null), leadOf(close, 90_000)]).toEqual([500, -1_000]);
});
