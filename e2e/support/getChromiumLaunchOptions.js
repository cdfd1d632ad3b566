import { findPrerequisite } from '../../dev/scripts/environment.js';

export function getChromiumLaunchOptions() {
  const commandNames = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'].filter(Boolean);
  return {
    executablePath: findPrerequisite(commandNames, 'Chromium (or set CHROMIUM_PATH)'),
    // No host name resolves, so nothing can leave loopback.
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
