import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findOnPath = (): string | undefined =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(path => existsSync(path));

/** Playwright's options for the Chromium that is installed on this machine. */
export const launchOptions = () => {
  const executablePath = process.env.CHROMIUM_PATH ?? findOnPath();
  if (!executablePath) {
    throw new Error('Chromium not found: put it on PATH or set CHROMIUM_PATH.');
  }
  return { executablePath, args: ['--disable-quic'] };
};
