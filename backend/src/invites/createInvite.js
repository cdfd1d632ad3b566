import { idSchema } from '@porchlight/common/schemas';
import { INVITABLE_ROLES } from '@porchlight/common/spaces';
import * as v from 'valibot';
import { defineCallable } from '../functions/defineCallable.js';
import { addInvites } from './addInvites.js';

const argumentSchema = v.strictObject({ spaceId: idSchema, role: v.picklist(INVITABLE_ROLES) });

export const createInvite = defineCallable({ argumentSchema, callerRoles: ['owner'] }, async (args, context) => {
  const [invite] = await context.firestore.runTransaction((transaction) =>
    addInvites(context, transaction, { ...args, labels: [null] }),
  );
  return invite;
});
