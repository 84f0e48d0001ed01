import which from 'which';
import { CHROMIUM_PATH } from './dev-settings';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumLaunchOptions(): { executablePath: string } {
  const executablePath =
    CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath };
}
