import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
function program(name) {
  if (!existsSync(DEBIAN_VERSIONS)) return name;
  return join(DEBIAN_VERSIONS, String(Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number))), 'bin', name);
}

/** PostgreSQL does not run as root. */
function clusterOwner() {
  if (process.getuid() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway cluster on a loopback port. */
export async function startPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'credits-postgres-'));
  const owner = clusterOwner();
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const run = (name, ...args) => execFileSync(program(name), ['-D', 'data', ...args], { cwd: folder, ...owner });
  const port = await freePort();
  run('initdb', '--username=test', '--auth=trust', '--no-sync', '--no-locale', '--encoding=UTF8');
  const start = () => run('pg_ctl', 'start', '--log=log', '-o', `-h 127.0.0.1 -p ${port} -k ''`);
  const halt = () => run('pg_ctl', 'stop', '--mode=immediate');
  start();
  return {
    url: `postgres://test@127.0.0.1:${port}/postgres`,
    start,
    /** As in a crash. It blocks this process, whose connections therefore learn of it late. */
    halt,
    stop() {
      halt();
      rmSync(folder, { recursive: true });
    },
  };
}
