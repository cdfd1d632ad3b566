import * as v from 'valibot';
import { defineCallable } from '../functions/defineCallable.js';

export const getServerTime = defineCallable(
  { argumentSchema: v.strictObject({}), access: 'token' },
  (_args, { clock }) => ({
    serverTime: clock.now(),
  }),
);
