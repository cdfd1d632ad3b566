export { notifyOfEventWrite } from './events/notifyOfEventWrite.js';
export { mailUnreadNotifications } from './mailUnreadNotifications.js';
