import dayjs from 'dayjs';

import type { DeckLength } from './types';

export const FREE_DAILY_LIMIT = 2;
export const PRO_DAILY_LIMIT = 50;

/** Returns the local calendar day of `time` as YYYY-MM-DD, the key of the daily quota. */
export function formatLocalDate(time: Date): string {
  return dayjs(time).format('YYYY-MM-DD');
}

export function getMillisecondsUntilMidnight(time: Date): number {
  return dayjs(time).add(1, 'day').startOf('day').diff(time);
}

export function getDailyLimit(isPro: boolean): number {
  return isPro ? PRO_DAILY_LIMIT : FREE_DAILY_LIMIT;
}

export function countRemainingGenerations(generationsUsed: number, isPro: boolean): number {
  return Math.max(0, getDailyLimit(isPro) - generationsUsed);
}

export function isProLength(length: DeckLength): boolean {
  return length === 'long';
}
