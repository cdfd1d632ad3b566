import { createHash } from 'node:crypto';
import { APP_SCHEME_PREFIX } from '@porchlight/common/accounts';
import { LANGUAGES } from '@porchlight/common/languages';
import { onRequest } from 'firebase-functions/https';
import { createMailTranslator } from '../mail/createMailTranslator.js';
import { MAIL_TEXTS } from './mailTexts.js';

const PAGE_SCRIPT = `
const fragment = location.hash.slice(1);
const code = new URLSearchParams(fragment.split('?')[1]).get('code');
document.querySelector('a').href = '${APP_SCHEME_PREFIX}' + fragment;
document.querySelector('code').textContent = code;
document.querySelector('section').hidden = !/^[A-Z0-9]{6}$/.test(code);`;

const PAGE_STYLE = `
body { display: grid; place-items: center; min-height: 100vh; margin: 0; font: 16px/1.4 system-ui, sans-serif;
  color: #fff; background: linear-gradient(#0f172a, #1e1040, #0f172a); text-align: center }
main { max-width: 22rem; padding: 24px }
h1 { margin: 0; font-size: 36px; font-weight: 900 }
p { color: #94a3b8 }
a { display: block; margin: 32px 0; padding: 15px; border-radius: 14px; color: #fff; font-weight: 700;
  text-decoration: none; background: linear-gradient(135deg, #7c3aed, #2563eb) }
code { font: 800 28px system-ui, sans-serif; letter-spacing: 10px; user-select: all }`;

const getHashSource = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

const PAGE_HEADERS = {
  'Content-Security-Policy': `default-src 'none'; img-src data:; script-src ${getHashSource(PAGE_SCRIPT)}; style-src ${getHashSource(PAGE_STYLE)}; frame-ancestors 'none'`,
  'Referrer-Policy': 'no-referrer',
  Vary: 'Accept-Language',
};

function renderPage(t, language) {
  return `<!doctype html><html lang="${language}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><link rel="icon" href="data:,">
<title>Porchlight</title><style>${PAGE_STYLE}</style>
<main><h1>Porchlight</h1><p>${t('linkPage.title')}</p><a>${t('linkPage.open')}</a>
<section hidden><p>${t('linkPage.codeHint')}</p><code></code></section></main>
<script>${PAGE_SCRIPT}</script></html>`;
}

/**
 * Mail and chat apps make only https links tappable. This static page passes its fragment on to the app, so the
 * server never receives the code, and opening the page redeems nothing.
 */
export function openAppLink() {
  return onRequest(async (request, response) => {
    const language = request.acceptsLanguages(LANGUAGES) || LANGUAGES[0];
    response.set(PAGE_HEADERS).send(renderPage(await createMailTranslator(MAIL_TEXTS, language), language));
  });
}
