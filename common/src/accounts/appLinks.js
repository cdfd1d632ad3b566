import * as v from 'valibot';
import { emailSchema } from '../schemas/index.js';
import { accessCodeSchema } from '../spaces/index.js';
import { emailCodePurposeSchema } from './emailCodes.js';

export const APP_SCHEME_PREFIX = 'porchlight://';

const APP_LINK_PATTERN = new RegExp(`(?:^${APP_SCHEME_PREFIX}|#)([a-z-]+)/?\\?(.*)$`);

const appLinkSchema = v.variant('action', [
  v.object({ action: v.literal('join'), code: accessCodeSchema }),
  v.object({
    action: v.literal('email-code'),
    email: emailSchema,
    purpose: emailCodePurposeSchema,
    code: accessCodeSchema,
  }),
]);

/** The action and its parameters are in the fragment, which a browser sends to no server. */
export function buildAppLink(baseUrl, { action, ...params }) {
  return `${baseUrl}#${action}?${new URLSearchParams(params)}`;
}

/** Accepts the result of buildAppLink, or its fragment after APP_SCHEME_PREFIX. Returns null for any other url. */
export function parseAppLink(url) {
  const [, action, query] = APP_LINK_PATTERN.exec(url) ?? [];
  const { success, output } = v.safeParse(appLinkSchema, { ...Object.fromEntries(new URLSearchParams(query)), action });
  return success ? output : null;
}
