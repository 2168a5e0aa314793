import { selectAll } from 'css-select';
import serialize from 'dom-serializer';
import { strFromU8 } from 'fflate';
import { DomUtils, parseDocument } from 'htmlparser2';
import { InputError } from '../../lib/input-error';
import { WORKING_SIDE_PX } from '../../lib/raster/picture';
import { sizeWithLongestSide, type SizePx } from '../../lib/raster/resample';
import type { Task } from '../../lib/tasks/task';
import { checkPictureFile, undecodablePictureError } from './check-picture-file';

/** An SVG that any renderer draws alike, at its `width` and `height`, without reaching outside itself. */
export interface PreparedSvg extends SizePx {
  markup: string;
}

type Element = ReturnType<typeof DomUtils.getElementsByTagName>[number];

const XML = { xmlMode: true, decodeEntities: false };
const MOST_MEGABYTES = 10;
/** Drawing programs use entities for addresses and styles. Anything longer could swell the file without bound. */
const ENTITY = /<!ENTITY\s+([\w.-]+)\s+"([^"&<]{0,200})"\s*>/g;
const PX_PER_UNIT: Record<string, number> = { '': 1, px: 1, pt: 4 / 3, pc: 16, in: 96, cm: 96 / 2.54, mm: 96 / 25.4 };

/** From the root on, with the entities of its document type written out: Skia refuses a file that declares any. */
function bodyOf(text: string): string {
  const bare = text.replace(/<!--[^]*?(-->|$)/g, '');
  const start = bare.search(/<svg[\s>]/);
  const entities = new Map([...bare.slice(0, start).matchAll(ENTITY)].map(([, name, value]) => [name, value]));
  return bare.slice(start).replace(/&([\w.-]+);/g, (reference, name: string) => entities.get(name) ?? reference);
}

function specificity(selector: string): number {
  const count = (pattern: RegExp): number => selector.match(pattern)?.length ?? 0;
  return 10_000 * count(/#/g) + 100 * count(/[.[]/g) + count(/(^|[\s>+~])[a-z]/gi);
}

function matching(selector: string, root: Element): Element[] {
  try {
    return selectAll(selector, root.parent!, XML);
  } catch {
    // As in a browser, a selector that is not understood applies to nothing.
    return [];
  }
}

/** Skia reads no style sheet, and would paint black everything that one colours. */
function inlineStyles(root: Element): void {
  const sheets = DomUtils.getElementsByTagName('style', root);
  const css = DomUtils.textContent(sheets)
    .replace(/\/\*[^]*?(\*\/|$)/g, '')
    .replace(/@[^{};]*(;|\{([^{}]|\{[^{}]*\})*\})/g, '');
  const rules = css
    .split('}')
    .map((rule) => rule.split('{'))
    .flatMap(([selectors, declarations = '']) =>
      selectors.split(',').map((selector) => ({ selector: selector.trim(), declarations })),
    )
    .filter(({ selector }) => selector);
  const styles = new Map<Element, string>();
  for (const { selector, declarations } of rules.sort((a, b) => specificity(a.selector) - specificity(b.selector))) {
    for (const element of matching(selector, root)) styles.set(element, `${styles.get(element) ?? ''}${declarations};`);
  }
  for (const [{ attribs }, style] of styles) {
    const declarations = `${style}${attribs.style ?? ''}`
      .replace(/"/g, "'")
      .replace(/!important/g, '')
      .split(';');
    attribs.style = declarations
      .map((each) => each.trim().replace(/\s*:\s*/, ':'))
      .filter(Boolean)
      .join(';');
  }
  sheets.forEach(DomUtils.removeElement);
}

function cutOutsideLinks(root: Element): void {
  for (const element of DomUtils.findAll(() => true, [root])) {
    const { name, attribs } = element;
    const link = attribs.href ?? attribs['xlink:href'];
    delete attribs.href;
    delete attribs['xlink:href'];
    // Skia knows only the older name.
    if (link && /^\s*(#|data:image\/(png|jpe?g|webp|gif))/.test(link)) attribs['xlink:href'] = link;
    if (name === 'script' || name === 'foreignObject') DomUtils.removeElement(element);
    // Skia draws nothing inside these.
    if (name === 'a' || name === 'switch') element.name = 'g';
  }
}

function lengthPx(length = ''): number {
  const [, amount, unit] = /^\s*([\d.e+-]+?)\s*([a-z]*)\s*$/.exec(length) ?? [];
  return Number(amount) * PX_PER_UNIT[unit];
}

function viewBoxOf({ attribs }: Element): number[] {
  const box = attribs.viewBox
    ?.trim()
    .split(/[\s,]+/)
    .map(Number) ?? [0, 0, lengthPx(attribs.width), lengthPx(attribs.height)];
  if (box.length === 4 && box.every(Number.isFinite) && box[2] > 0 && box[3] > 0) return box;
  throw new InputError('This SVG does not say how large it is. Save it again with a page size, or as a PNG.');
}

/** Readies an SVG file for drawing at the working size. */
export function* prepareSvg({ bytes }: { bytes: Uint8Array }): Task<PreparedSvg> {
  if (bytes.length > MOST_MEGABYTES * 1e6)
    throw new InputError(`This SVG is over ${MOST_MEGABYTES} MB. Save it as a PNG and try again.`);
  const file = checkPictureFile(bytes);
  const [root] = DomUtils.getElementsByTagName('svg', parseDocument(bodyOf(strFromU8(bytes)), XML), true, 1);
  if (!root) throw undecodablePictureError(file);
  yield;
  inlineStyles(root);
  cutOutsideLinks(root);
  yield;
  const box = viewBoxOf(root);
  const { width, height } = sizeWithLongestSide({ width: box[2], height: box[3] }, WORKING_SIDE_PX);
  const namespaces = { xmlns: 'http://www.w3.org/2000/svg', 'xmlns:xlink': 'http://www.w3.org/1999/xlink' };
  Object.assign(root.attribs, namespaces, {
    viewBox: box.join(' '),
    width: `${width}`,
    height: `${height}`,
    x: '0',
    y: '0',
  });
  return { width, height, markup: serialize(root, XML) };
}
