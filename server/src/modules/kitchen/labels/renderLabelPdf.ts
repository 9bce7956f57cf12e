import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import {
  FOOTER_TOP,
  layOutLabel,
  LINE_HEIGHT_RATIO,
  MARGIN,
  PAGE_HEIGHT,
  PAGE_WIDTH,
  type TextBlock,
} from './layOutLabel';
import type { Label } from './readLabels';
import { Typesetter } from './Typesetter';

const CHUNK_BYTE_COUNT = 8192;

function drawPage(
  document: PDFKit.PDFDocument,
  typesetter: Typesetter,
  blocks: TextBlock[],
): void {
  document
    .addPage({ size: [PAGE_WIDTH, PAGE_HEIGHT], margin: 0 })
    .moveTo(MARGIN, FOOTER_TOP)
    .lineTo(PAGE_WIDTH - MARGIN, FOOTER_TOP)
    .lineWidth(0.5)
    .stroke();
  for (const { lines, style, left, top } of blocks)
    for (const [index, line] of lines.entries())
      typesetter.drawText(
        line,
        style,
        left,
        top + index * style.size * LINE_HEIGHT_RATIO,
      );
}

/** Yields the PDF in chunks, at the consumer's pace. Other requests run between chunks. */
export async function* renderLabelPdf(
  labels: AsyncIterable<Label>,
): AsyncGenerator<Buffer> {
  const document = new PDFDocument({
    autoFirstPage: false,
    info: { Title: 'Noonplate labels' },
  });
  const typesetter = new Typesetter(document);
  for await (const label of labels) {
    for (const blocks of layOutLabel(typesetter, label)) {
      drawPage(document, typesetter, blocks);
      if (document.readableLength < CHUNK_BYTE_COUNT) continue;
      while (document.readableLength > 0) yield document.read() as Buffer;
      await yieldToEventLoop();
    }
  }
  document.end();
  yield* document;
}
