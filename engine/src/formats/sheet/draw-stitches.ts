import type { PDFDocument } from 'pdfkit';
import { colourBlocks, Command, UNITS_PER_MM, type Pattern } from '../../design/pattern';
import { labOfHex } from '../../lib/colour/lab';
import { inChunks, type Task } from '../../lib/tasks/task';

const THREAD_MM = 0.3;
/** Thread paler than this would vanish on paper, so it gets a grey edge. */
const PALEST_PLAIN_LIGHTNESS = 88;
const EDGE = { widthMm: 0.5, rgb: '#a0a0a0' };
const HOLES_PER_CHUNK = 2048;

/** PDF's own operators, which are many times quicker to write than a call for each stitch. */
function pathOf({ x, y, commands }: Pattern, start: number, end: number): string {
  const steps = commands[start] === Command.Stitch ? [`${x[start - 1]} ${y[start - 1]} m`] : [];
  for (let i = start; i < end; i++) steps.push(`${x[i]} ${y[i]} ${commands[i] === Command.Stitch ? 'l' : 'm'}`);
  return steps.join('\n');
}

/** Draws the thread in sewing order, in the pattern's own units. */
export function* drawStitches(doc: PDFDocument, pattern: Pattern): Task<void> {
  doc.lineCap('round').lineJoin('round');
  for (const { thread, start, end } of colourBlocks(pattern)) {
    yield { step: 'Drawing the sheet', fraction: start / pattern.x.length };
    const own = { widthMm: THREAD_MM, rgb: thread.rgb };
    for (const { widthMm, rgb } of labOfHex(thread.rgb)[0] > PALEST_PLAIN_LIGHTNESS ? [EDGE, own] : [own]) {
      doc.lineWidth(widthMm * UNITS_PER_MM).strokeColor(rgb);
      yield* inChunks(end - start, HOLES_PER_CHUNK, (from, to) =>
        doc.addContent(pathOf(pattern, start + from, start + to)).stroke(),
      );
    }
  }
}
