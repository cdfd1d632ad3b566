import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

const IMPLICIT_TLS_PORT = 465;

/** Returns `{ secrets, sendMail }` for the SMTP server in the functions' parameters. TLS is required. */
export function createSmtpTransport() {
  const host = defineString('SMTP_HOST');
  const port = defineInt('SMTP_PORT', { default: IMPLICIT_TLS_PORT });
  const userName = defineString('SMTP_USER');
  const password = defineSecret('SMTP_PASSWORD');
  const sender = defineString('MAIL_FROM');

  return {
    secrets: [password],
    async sendMail(message) {
      const { default: nodemailer } = await import('nodemailer');
      const transport = nodemailer.createTransport({
        host: host.value(),
        port: port.value(),
        secure: port.value() === IMPLICIT_TLS_PORT,
        requireTLS: true,
        auth: { user: userName.value(), pass: password.value() },
      });
      await transport.sendMail({ ...message, from: sender.value() });
    },
  };
}
