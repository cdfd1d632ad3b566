import { once } from 'node:events';
import { createServer } from 'node:http';
import escapeHtml from 'escape-html';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../project.js';

function renderMessage({ recipients, subject, receivedAt, textAsHtml }) {
  return `<article><h2>${escapeHtml(subject)}</h2><small>To ${escapeHtml(recipients.join(', '))} at ${receivedAt}</small>${textAsHtml}</article>`;
}

function renderInboxPage(messages) {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="color-scheme" content="dark light"><title>Porchlight inbox</title>
<style>body { max-width: 42rem; margin: 2rem auto; font-family: system-ui } article { border-top: 1px solid; overflow-wrap: anywhere }</style>
<h1>Inbox</h1>${messages.map(renderMessage).reverse().join('') || '<p>No mail yet. Reload to check again.</p>'}</html>`;
}

/** Accepts all mail on smtpPort and shows it on inboxPort: a page at `/`, and JSON at `/messages`. */
export async function startMailServer({ smtpPort, inboxPort }) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, finishMessage) {
      simpleParser(stream).then(({ subject, text, html, textAsHtml }) => {
        messages.push({
          recipients: envelope.rcptTo.map(({ address }) => address),
          subject,
          text,
          html,
          textAsHtml,
          receivedAt: new Date().toISOString(),
        });
        finishMessage();
      }, finishMessage);
    },
  });
  const inboxServer = createServer((request, response) => {
    const isJson = request.url === '/messages';
    response.setHeader('Content-Type', isJson ? 'application/json' : 'text/html');
    response.end(isJson ? JSON.stringify(messages) : renderInboxPage(messages));
  });
  await Promise.all([
    once(smtpServer.listen(smtpPort, LOOPBACK_HOST), 'listening'),
    once(inboxServer.listen(inboxPort, LOOPBACK_HOST), 'listening'),
  ]);
}
