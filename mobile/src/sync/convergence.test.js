import { test } from 'node:test';
import { checkConvergence } from './testing/checkConvergence.js';

const scheduleCount = Number(process.env.SYNC_SCHEDULE_COUNT ?? 300);
const seed = Number(process.env.SYNC_SEED ?? 1);

test(`converges on the per-field model and loses no stored edit in ${scheduleCount} random schedules`, () =>
  checkConvergence({ seed, scheduleCount }));
