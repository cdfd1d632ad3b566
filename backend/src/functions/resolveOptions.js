/** Only a function declared with `sendsMail: true` can read the SMTP password. */
export function resolveOptions({ sendsMail = false, ...options }, { mailTransport }) {
  return sendsMail ? { ...options, secrets: mailTransport.secrets } : options;
}
