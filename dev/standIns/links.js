import { files } from './files.js';

/** Links lead to this page, and a browser download stands in for the share sheet. */
export const links = {
  appLinkUrl: `${location.origin}/`,
  shareText: (text) => files.shareTextFile({ name: 'shared.txt', mime: 'text/plain', text }),
};
