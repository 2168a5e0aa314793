// The part of PDFKit that is used. Its published types need Node's, which the engine must not see.
declare module 'pdfkit' {
  export class PDFDocument {
    constructor(options: {
      size: [number, number];
      margin: number;
      font: import('fontkit').Font;
      compress: boolean;
      pdfVersion: string;
      info: { Title: string; Creator: string };
    });
    /** As in any readable stream: takes each part of the file, then null. */
    push(chunk: Uint8Array | null): boolean;
    save(): this;
    restore(): this;
    scale(factor: number): this;
    translate(x: number, y: number): this;
    addContent(operators: string): this;
    moveTo(x: number, y: number): this;
    lineTo(x: number, y: number): this;
    rect(x: number, y: number, width: number, height: number): this;
    lineWidth(width: number): this;
    lineCap(cap: 'round'): this;
    lineJoin(join: 'round'): this;
    strokeColor(colour: string): this;
    fillColor(colour: string): this;
    stroke(colour?: string): this;
    fill(colour: string): this;
    fillAndStroke(fill: string, stroke: string): this;
    fontSize(size: number): this;
    text(text: string, x: number, y: number, options: { lineBreak: false }): this;
    widthOfString(text: string): number;
    end(): void;
  }
}
