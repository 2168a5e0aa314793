// Writes assets/notices.json from the source maps of `npm run export:phones`, so it lists just what the phones get.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

interface Notice {
  name: string;
  licence: string;
  text: string;
}

const BUNDLES = 'build/phones/_expo/static/js';
const LICENCE_FILE = /^(licen[cs]e|notice)/i;
const APACHE_TEXT = 'node_modules/typescript/LICENSE.txt';
const MIT_TEXT = 'node_modules/react/LICENSE';

function read(path: string): string {
  return readFileSync(path, 'utf8').trim();
}

function mitTerms(holder: string): string {
  return read(MIT_TEXT).replace(/^Copyright.*/m, `Copyright (c) ${holder}`);
}

function bundledPackages(): string[] {
  const sources = readdirSync(BUNDLES, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => (JSON.parse(read(join(BUNDLES, name))) as { sources: string[] }).sources);
  return [...new Set(sources.flatMap((path) => /^\/?(.*node_modules\/(@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? []))];
}

function packageNotice(folder: string): Notice {
  const { name, license: licence = 'MIT', author } = JSON.parse(read(join(folder, 'package.json')));
  const texts = readdirSync(folder)
    .filter((file) => LICENCE_FILE.test(file))
    .map((file) => read(join(folder, file)));
  const holder = author?.name ?? author ?? `the authors of ${name}`;
  const unfiled = licence === 'MIT' ? mitTerms(holder) : `Copyright (c) ${holder}. Licensed under ${licence}.`;
  return { name, licence, text: texts.join('\n\n') || unfiled };
}

/** What ships inside other files, and so is in no source map. */
const EMBEDDED: Notice[] = [
  { name: 'U2-Netp cut-out model, by Xuebin Qin and others', licence: 'Apache-2.0', text: read(APACHE_TEXT) },
  { name: 'MediaPipe BlazeFace and Face Mesh models, by Google', licence: 'Apache-2.0', text: read(APACHE_TEXT) },
  { name: 'ONNX Runtime', licence: 'MIT', text: mitTerms('Microsoft Corporation') },
  { name: 'Skia', licence: 'BSD-3-Clause', text: read('node_modules/canvaskit-wasm/LICENSE') },
  {
    name: 'Brother and Janome thread charts, from pyembroidery; Brother’s numbers confirmed against two public lists',
    licence: 'MIT',
    text: mitTerms('2018'),
  },
  {
    name: 'Sulky and Robison-Anton thread charts, converted from libembroidery, with Robison-Anton’s cast corrected',
    licence: 'Zlib',
    text: read('engine/src/spools/charts/libembroidery-licence.txt'),
  },
];

if (!existsSync(BUNDLES)) throw new Error('Run `npm run export:phones` first.');
const byName = new Map(
  bundledPackages()
    .map(packageNotice)
    .map((notice) => [notice.name, notice]),
);
const packages = [...byName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
writeFileSync('assets/notices.json', `${JSON.stringify([...EMBEDDED, ...packages], null, 2)}\n`);
