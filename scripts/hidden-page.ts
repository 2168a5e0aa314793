// What the builds of the engine's page and the model's page share.
import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildSync, type Format } from 'esbuild';

const fromRoot = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export function bundle(entry: string, format: Format): string {
  const options = { bundle: true, minify: true, format, target: 'es2020', write: false } as const;
  // pdfkit names `import.meta` on a path that is never taken.
  const logOverride = { 'empty-import-meta': 'silent' } as const;
  return buildSync({ entryPoints: [fromRoot(entry)], logOverride, ...options }).outputFiles[0].text;
}

/** Its policy allows its one script, WebAssembly and workers made from its own text. No request can leave it. */
export function hiddenPage(script: string, files: Record<string, Buffer>): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const policy = `default-src 'none'; base-uri 'none'; form-action 'none'; worker-src blob:; child-src blob:; script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'`;
  return [
    '<!doctype html><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    ...Object.entries(files).map(
      ([name, bytes]) => `<script type="text/plain" id="${name}">${bytes.toString('base64')}</script>`,
    ),
    `<script type="module">${script}</script>`,
  ].join('\n');
}

export function writeBuilt(path: string, content: string | Buffer): void {
  mkdirSync(dirname(fromRoot(path)), { recursive: true });
  writeFileSync(fromRoot(path), content);
}
