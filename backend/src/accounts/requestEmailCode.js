import { buildAppLink, emailCodePurposeSchema } from '@porchlight/common/accounts';
import { userDefinition } from '@porchlight/common/collections';
import { LIMITS, MINUTE_MS } from '@porchlight/common/limits';
import { emailSchema } from '@porchlight/common/schemas';
import { error as logError } from 'firebase-functions/logger';
import * as v from 'valibot';
import { createRejection } from '../functions/createRejection.js';
import { defineCallable } from '../functions/defineCallable.js';
import { createMailTranslator } from '../mail/createMailTranslator.js';
import { limitPublicCalls } from '../rateLimits/limitPublicCalls.js';
import { reserveAttempt } from '../rateLimits/reserveAttempt.js';
import { createEmailCode } from './emailCodes.js';
import { MAIL_TEXTS } from './mailTexts.js';

const argumentSchema = v.strictObject({
  email: emailSchema,
  purpose: emailCodePurposeSchema,
  language: userDefinition.schema.entries.language,
});

async function buildMail({ email, purpose, language }, { code, appLinkUrl }) {
  const t = await createMailTranslator(MAIL_TEXTS, language);
  const link = buildAppLink(appLinkUrl, { action: 'email-code', email, purpose, code });
  const footer = t('emailCode.footer', { minuteCount: LIMITS.emailCodeLifetimeMs / MINUTE_MS });
  return { to: email, subject: t(`${purpose}.subject`), text: `${t(`${purpose}.body`, { code, link })}\n\n${footer}` };
}

/** Looks up no account, so neither the reply nor its timing reveals whether the address has one. */
export const requestEmailCode = defineCallable(
  { argumentSchema, access: 'public', sendsMail: true },
  async (request, context) => {
    const { mailTransport, appLinkUrl } = context;
    await limitPublicCalls(context, 'requestEmailCode');
    await reserveAttempt(context, {
      key: `emailCode/address/${request.email}`,
      hourlyLimit: LIMITS.emailCodesPerAddressHour,
    });
    const mail = await buildMail(request, { code: await createEmailCode(context, request.email), appLinkUrl });
    try {
      await mailTransport.sendMail(mail);
    } catch ({ code, responseCode }) {
      // The message of an SMTP error can contain the address.
      const message = `sendMail failed with code=${code}, responseCode=${responseCode}`;
      logError(message);
      throw createRejection('unavailable', 'mail-not-sent', message);
    }
  },
);
