import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env, and only the original sets the time zone.
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function setTimeZone(timeZone: string) {
  hostEnvironment.TZ = timeZone;
}

export function restoreTimeZone() {
  setTimeZone(originalTimeZone);
}
