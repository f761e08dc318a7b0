import type { Cell } from '../text/table';
import { readCount, readDuration, readHours, textOf } from './cells';
import { LONGEST_NAME, MOST_IN_MONTH } from './source-figures';

/** Gives `undefined` for a value that cannot be read, or that no month could hold. */
export type Reader<Value> = (cell: Cell) => Value | undefined;

function minutes(read: Reader<number>): Reader<number> {
  return (cell) => {
    const value = read(cell);
    return value !== undefined && value <= MOST_IN_MONTH.liveMinutes ? value : undefined;
  };
}

export const asDiamonds: Reader<number> = (cell) => readCount(cell, MOST_IN_MONTH.diamonds);
export const asLiveDays: Reader<number> = (cell) => readCount(cell, MOST_IN_MONTH.liveDays);
export const asDuration = minutes(readDuration);
export const asHours = minutes(readHours);
export const asName: Reader<string> = (cell) => textOf(cell).slice(0, LONGEST_NAME);

export const asHandle: Reader<string> = (cell) => {
  const name = textOf(cell).replace(/^@/, '');
  return name.length <= LONGEST_NAME ? name : undefined;
};
