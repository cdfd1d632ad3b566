import { createFunctions } from '@porchlight/backend/src/createFunctions.js';
import { createInboxPushGateway } from '@porchlight/backend/src/notifications/createInboxPushGateway.js';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK_HOST, PROJECT_ID } from '../project.js';

const DEFAULT_APP_NAME = '[DEFAULT]';

const localMailTransport = {
  secrets: [],
  async sendMail(message) {
    const { default: nodemailer } = await import('nodemailer');
    const transport = nodemailer.createTransport({
      host: LOOPBACK_HOST,
      port: Number(process.env.PORCHLIGHT_SMTP_PORT),
    });
    await transport.sendMail({ ...message, from: 'Porchlight <hello@porchlight.test>' });
  },
};

function createRecordingPushGateway(inboxGateway) {
  const sends = [];
  return {
    sends,
    async send(userId, payload) {
      const isNew = await inboxGateway.send(userId, payload);
      if (isNew) sends.push({ userId, payload });
      return isNew;
    },
  };
}

/** The product's functions with the development stand-ins. Only PROJECT_ID has triggers on the emulator. */
export function createDevBackend({ projectId = PROJECT_ID, clock = Date } = {}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST)
    throw new Error('FIRESTORE_EMULATOR_HOST is not set; start the emulators first');
  const appName = projectId === PROJECT_ID ? DEFAULT_APP_NAME : projectId;
  const app = getApps().find(({ name }) => name === appName) ?? initializeApp({ projectId }, appName);
  const firestore = getFirestore(app);
  const context = {
    firestore,
    auth: getAuth(app),
    clock,
    appLinkUrl: process.env.PORCHLIGHT_APP_URL,
    mailTransport: localMailTransport,
    pushGateway: createRecordingPushGateway(createInboxPushGateway(firestore)),
  };
  return { ...context, context, functions: createFunctions(context) };
}
