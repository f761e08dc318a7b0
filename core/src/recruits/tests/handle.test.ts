import { expect, test } from 'vitest';
import { recruitFields } from '../api';
import { isSameHandle } from '../handle';

const read = (typed) => recruitFields.shape.handle.safeParse(typed).data;

test.each([
  'mia.live',
  ' @mia.live\u200f',
  'https://www.tiktok.com/@mia.live',
  `https://www.tiktok.com/@mia.live?_t=${'8'.repeat(120)}&_r=1`,
  'tiktok.com/@mia.live/live',
  'https://instagram.com/mia.live/?hl=en',
])('%j is the handle alone', (typed) => {
  expect(read(typed)).toBe('mia.live');
  expect(isSameHandle(typed, 'Mia.Live')).toBe(true);
});

test.each([
  'https://vm.tiktok.com/ZMabc123/',
  'https://www.tiktok.com/t/ZMabc123/',
  'https://www.tiktok.com/',
])('%s names no handle, and is refused', (typed) => expect(read(typed)).toBeUndefined());
