import { fetchMails } from './emulators.js';

/** Resolves to the newest mail for `email`, with the code and the link in its text. */
export async function fetchCodeMail(email) {
  const mail = (await fetchMails(email)).at(-1);
  return { ...mail, code: mail.text.match(/^[A-Z0-9]{6}$/m)[0], link: mail.text.match(/^http\S+$/m)[0] };
}
