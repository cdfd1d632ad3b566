/** Firebase treats a `demo-` project as local: it needs no account and reaches no real service. */
export const PROJECT_ID = 'demo-porchlight';
export const LOOPBACK_HOST = '127.0.0.1';
