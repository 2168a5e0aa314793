import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, expect, test } from 'vitest';

const project = mkdtempSync(join(tmpdir(), 'start-'));
afterAll(() => rmSync(project, { recursive: true }));

const STAND_INS = {
  curl: 'exit $CURL_STATUS',
  npm: 'exec sleep 30',
  npx: 'echo "$1 offline=$EXPO_OFFLINE"',
  'scripts/install-packages.sh': '',
};
mkdirSync(join(project, 'scripts'));
for (const [name, script] of Object.entries(STAND_INS)) {
  writeFileSync(join(project, name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
}

test.each([
  ['with a network', { CURL_STATUS: '0' }, ''],
  ['without one', { CURL_STATUS: '6' }, '1'],
  ['when told to', { CURL_STATUS: '0', EXPO_OFFLINE: '1' }, '1'],
])('`npm start` %s', (_, settings, offline) => {
  const env = { PATH: `${project}:${process.env.PATH}`, ...settings };
  const output = execFileSync('bash', [resolve('scripts/start.sh')], { cwd: project, env, encoding: 'utf8' });
  expect(output).toContain(`expo offline=${offline}\n`);
});
