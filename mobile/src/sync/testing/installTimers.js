import FakeTimers from '@sinonjs/fake-timers';

/** Replaces setTimeout until `uninstall()`. `now` is the true time of the simulation. */
export function installTimers() {
  return FakeTimers.install({ now: Date.UTC(2027, 0, 1), toFake: ['setTimeout', 'clearTimeout'] });
}
