import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Returns CHROMIUM_PATH when it is set, and otherwise the first Chromium on PATH. */
export function findChromium(): string {
  const executablePath =
    (process.env.CHROMIUM_PATH as string | undefined) ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${COMMAND_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  }
  return executablePath;
}

/** Returns Playwright launch options under which Chromium makes no requests of its own. */
export function createLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
    ],
  };
}
