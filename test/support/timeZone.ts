import { toWallClock } from '../../src/domain/dates';

// No two neighbors are more than 4 hours apart.
const CANDIDATE_ZONES = [
  'America/Chicago',
  'America/New_York',
  'America/Los_Angeles',
  'Pacific/Honolulu',
  'Pacific/Auckland',
  'Australia/Brisbane',
  'Asia/Singapore',
  'Asia/Karachi',
  'Europe/Athens',
  'Europe/London',
  'America/Sao_Paulo',
];

function isAfternoon(timeZone: string) {
  const { time } = toWallClock(new Date().toISOString(), timeZone);
  return '13:00' <= time && time < '18:00';
}

/**
 * A zone in which it is afternoon, so that "today" holds a whole shift whenever the tests run.
 * The environment variable passes the choice on to worker processes.
 */
export const TIME_ZONE = (process.env.TEST_TIME_ZONE ??=
  CANDIDATE_ZONES.find(isAfternoon) ?? 'UTC');
