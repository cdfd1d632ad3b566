import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from './createFunctions.js';
import { createSmtpTransport } from './mail/createSmtpTransport.js';
import { createInboxPushGateway } from './notifications/createInboxPushGateway.js';

initializeApp();

export default createFunctions({
  mailTransport: createSmtpTransport(),
  pushGateway: createInboxPushGateway(getFirestore()),
  clock: Date,
  appLinkUrl: `https://us-central1-${process.env.GCLOUD_PROJECT}.cloudfunctions.net/openAppLink`,
});
