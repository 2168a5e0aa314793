import { execSync } from 'node:child_process';

/** The browser named by CHROMIUM_PATH, else the one on PATH, else Playwright's own. */
export const CHROMIUM = {
  executablePath:
    process.env.CHROMIUM_PATH ||
    execSync('command -v chromium || command -v chromium-browser || true').toString().trim() ||
    undefined,
  args: ['--disable-quic'],
};
