import { test as baseTest, expect } from '@playwright/test';
import { LOOPBACK_HOST } from '../../dev/project.js';
import { createBackendDriver } from '../../dev/server/createBackendDriver.js';
import { getEmulators } from './emulators.js';
import { signIn } from './steps.js';

/** The Firestore SDK's connectivity probe, which the Content-Security-Policy in dev/public/index.html blocks. */
const BLOCKED_PROBE_URL = 'https://www.google.com/images/cleardot.gif';

const CORS_MESSAGE_PATTERN = /^Access to \w+ at '([^']+)' .*blocked by CORS policy/;

function isEmulatorUrl(url = '') {
  return Object.values(getEmulators()).some(({ port }) => url.startsWith(`http://${LOOPBACK_HOST}:${port}/`));
}

/** Chromium itself logs each refused or offline request to an emulator, and the SDK logs a lost connection. */
function isExpectedNetworkMessage(message) {
  return (
    (isEmulatorUrl(message.location().url) && message.text().startsWith('Failed to load resource')) ||
    // The Functions emulator answers 500 without CORS headers when its connection to a worker fails. The location of
    // Chromium's message for that is the page, and the request's URL is in its text.
    isEmulatorUrl(message.text().match(CORS_MESSAGE_PATTERN)?.[1]) ||
    // Chromium requests the favicon again after each navigation, also while offline.
    (message.location().url.endsWith('/favicon.ico') && message.text().includes('ERR_INTERNET_DISCONNECTED')) ||
    (message.text().includes(BLOCKED_PROBE_URL) && message.text().includes('Content Security Policy')) ||
    message.text().includes('Could not reach Cloud Firestore backend')
  );
}

function recordProblems(context, problems) {
  context.on('weberror', (webError) => problems.push(`Uncaught error: ${webError.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error' && !isExpectedNetworkMessage(message))
      problems.push(`Console error: ${message.text()} (${message.location().url})`);
  });
  context.on('request', (request) => {
    const { hostname } = new URL(request.url());
    if (hostname && hostname !== LOOPBACK_HOST && !request.url().startsWith(BLOCKED_PROBE_URL))
      problems.push(`Request outside loopback: ${request.url()}`);
  });
}

export const test = baseTest.extend({
  backend: [({}, provide) => provide(createBackendDriver()), { scope: 'worker' }],

  /** Console errors and requests outside loopback. The test fails unless the list is empty at its end. */
  async problems({}, provide) {
    const problems = [];
    await provide(problems);
    expect(problems).toEqual([]);
  },

  /**
   * `openDevice({ user?, path?, appState?, ...contextOptions })` opens the app in a new browser context and resolves
   * to its page. With `user` it signs in, and ends on Space list. appState presets themeMode, textScale or language.
   */
  async openDevice({ browser, problems }, provide) {
    const contexts = [];
    await provide(async ({ user, path = '/', appState = {}, ...contextOptions } = {}) => {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...contextOptions });
      contexts.push(context);
      recordProblems(context, problems);
      await context.addInitScript(
        ({ emulators, state }) => {
          globalThis.porchlightEmulators = emulators;
          if (location.protocol === 'http:') localStorage['porchlight/app'] ??= JSON.stringify({ state, version: 1 });
        },
        { emulators: getEmulators(), state: appState },
      );
      const page = await context.newPage();
      await page.goto(user ? '/sign-in' : path);
      if (user) await signIn(page, user);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
