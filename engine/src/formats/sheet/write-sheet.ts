/// <reference path="./pdfkit.d.ts" />
import '../../lib/widen-text-decoder';
import { create, type Font } from 'fontkit';
import { PDFDocument } from 'pdfkit';
import { measureBounds } from '../../design/centre-pattern';
import type { SizeMm } from '../../design/design-box';
import { UNITS_PER_MM, type Pattern } from '../../design/pattern';
import { centreOf } from '../../lib/geometry/bounds';
import type { Task } from '../../lib/tasks/task';
import { printableAscii } from '../printable-ascii';
import { drawStitches } from './draw-stitches';
import {
  CROSS_OVERHANG_MM,
  FACT_ROW_MM,
  layOutSheet,
  MARGIN_MM,
  SPOOL_ROW_MM,
  TITLE_MM,
  type SheetLayout,
} from './sheet-layout';

export interface SheetRequest {
  /** As it is sewn. */
  pattern: Pattern;
  title: string;
  /** A line each. */
  facts: { label: string; value: string }[];
  /** In sewing order. */
  spools: { rgb: string; name: string; detail: string }[];
  /** The TrueType or OpenType file that all text is set in. */
  font: Uint8Array;
}

interface Line {
  x: number;
  y: number;
  widthMm: number;
  sizeMm: number;
  rgb?: string;
}

const POINTS_PER_MM = 72 / 25.4;
const INK = '#171717';
const GREY = '#5c5c5c';
const HAIRLINE_MM = 0.15;
const TEXT_MM = { title: 6, body: 3, small: 2.4 };
const LABEL_COLUMN_MM = 22;
const SWATCH_MM = 5.4;
const SCALE_MM = 10;

/** A page in millimetres. */
class Sheet {
  readonly doc: PDFDocument;
  private readonly chunks: Uint8Array[] = [];
  private readonly face: Font;

  constructor({ title, font }: SheetRequest, { widthMm, heightMm }: SizeMm) {
    const { chunks } = this;
    // PDFKit does all its work at once, and only hands it on later. A job cannot wait, so it takes each part as it is made.
    class Collecting extends PDFDocument {
      push(chunk: Uint8Array | null): boolean {
        return !chunk || chunks.push(chunk) > 0;
      }
    }
    this.face = create(font) as Font;
    this.doc = new Collecting({
      size: [widthMm * POINTS_PER_MM, heightMm * POINTS_PER_MM],
      margin: 0,
      font: this.face,
      // Packing a large design's page is one step of several seconds on a phone.
      compress: false,
      pdfVersion: '1.5',
      info: { Title: title, Creator: 'Photo Embroidery' },
    });
    this.doc.scale(POINTS_PER_MM);
  }

  /** One line, made smaller to fit. What the font lacks is spelt in Latin letters. */
  write(text: string, { x, y, widthMm, sizeMm, rgb = INK }: Line): void {
    const { doc, face } = this;
    const shown = Array.from(text.normalize().replace(/\s/g, ' '), (letter) =>
      face.hasGlyphForCodePoint(letter.codePointAt(0)!) ? letter : printableAscii(letter),
    ).join('');
    doc.fillColor(rgb).fontSize(sizeMm * Math.min(1, widthMm / doc.fontSize(sizeMm).widthOfString(shown)));
    doc.text(shown, x, y, { lineBreak: false });
  }

  finish(): Uint8Array {
    this.doc.end();
    const bytes = new Uint8Array(this.chunks.reduce((sum, { length }) => sum + length, 0));
    this.chunks.reduce((at, chunk) => (bytes.set(chunk, at), at + chunk.length), 0);
    return bytes;
  }
}

function* drawHeading(sheet: Sheet, { title, facts }: SheetRequest, layout: SheetLayout): Task<void> {
  const widthMm = layout.widthMm - 2 * MARGIN_MM;
  sheet.write(title, { x: MARGIN_MM, y: MARGIN_MM, widthMm, sizeMm: TEXT_MM.title });
  for (const [row, { label, value }] of facts.entries()) {
    yield;
    const line = { y: MARGIN_MM + TITLE_MM + row * FACT_ROW_MM, sizeMm: TEXT_MM.body };
    sheet.write(label, { ...line, x: MARGIN_MM, widthMm: LABEL_COLUMN_MM, rgb: GREY });
    sheet.write(value, { ...line, x: MARGIN_MM + LABEL_COLUMN_MM, widthMm: widthMm - LABEL_COLUMN_MM });
  }
}

/** On a white edge, so that it shows over dark thread. */
function drawCross({ doc }: Sheet, { widthMm, heightMm }: SizeMm, { designCentre: { x, y } }: SheetLayout): void {
  const [across, down] = [widthMm, heightMm].map((sideMm) => sideMm / 2 + CROSS_OVERHANG_MM);
  for (const [rgb, lineMm] of [['#ffffff', 2 * HAIRLINE_MM] as const, [INK, HAIRLINE_MM] as const]) {
    doc.moveTo(x - across, y).lineTo(x + across, y);
    doc.moveTo(x, y - down).lineTo(x, y + down);
    doc.lineWidth(lineMm).stroke(rgb);
  }
}

function drawScale(sheet: Sheet, { scaleTopMm: y, paper, widthMm }: SheetLayout): void {
  sheet.doc.rect(MARGIN_MM, y + 1, SCALE_MM, 1.5).fill(INK);
  const words = `${SCALE_MM} mm. For true size, print at 100% on ${paper ?? 'a page of this size'}, not “fit to page”.`;
  sheet.write(words, { x: MARGIN_MM + SCALE_MM + 2, y, widthMm, sizeMm: TEXT_MM.body, rgb: GREY });
}

function* drawSpools(sheet: Sheet, { spools }: SheetRequest, layout: SheetLayout): Task<void> {
  const { spoolsTopMm, spoolColumnMm, spoolRows } = layout;
  for (const [index, { rgb, name, detail }] of spools.entries()) {
    const x = MARGIN_MM + Math.floor(index / spoolRows) * spoolColumnMm;
    const y = spoolsTopMm + (index % spoolRows) * SPOOL_ROW_MM;
    sheet.doc
      .rect(x, y + 0.6, SWATCH_MM, SWATCH_MM)
      .lineWidth(HAIRLINE_MM)
      .fillAndStroke(rgb, GREY);
    const line = { x: x + SWATCH_MM + 1.5, widthMm: spoolColumnMm - SWATCH_MM - 3 };
    sheet.write(`${index + 1}. ${name}`, { ...line, y, sizeMm: TEXT_MM.body });
    sheet.write(detail, { ...line, y: y + 1.15 * TEXT_MM.body, sizeMm: TEXT_MM.small, rgb: GREY });
    yield;
  }
}

/** A one-page PDF: the design at true size under a centre cross, what sewing it takes, and its spools. */
export function* writeSheet(request: SheetRequest): Task<{ bytes: Uint8Array }> {
  const { pattern, facts, spools } = request;
  const bounds = yield* measureBounds(pattern);
  const centre = centreOf(bounds);
  const size = {
    widthMm: (bounds.maxX - bounds.minX) / UNITS_PER_MM,
    heightMm: (bounds.maxY - bounds.minY) / UNITS_PER_MM,
  };
  const layout = layOutSheet(size, facts.length, spools.length);
  const sheet = new Sheet(request, layout);
  yield;
  yield* drawHeading(sheet, request, layout);
  sheet.doc.save().translate(layout.designCentre.x, layout.designCentre.y);
  yield* drawStitches(sheet.doc.scale(1 / UNITS_PER_MM).translate(-centre.x, -centre.y), pattern);
  sheet.doc.restore();
  drawCross(sheet, size, layout);
  drawScale(sheet, layout);
  yield* drawSpools(sheet, request, layout);
  return { bytes: sheet.finish() };
}
