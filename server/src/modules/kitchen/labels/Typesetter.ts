import { sumBy } from 'es-toolkit';
import { normalizeLine } from '../../../utils/text';
import { type FontWeight, type LabelFonts, splitTextRuns } from './labelFonts';

export interface TextStyle {
  weight: FontWeight;
  size: number;
}

const EXTENDED_LATIN_PATTERN = /[\u0100-\u024f\u1e00-\u1eff]/;

/**
 * `ccmp` splits an extended Latin letter into base and mark, and PDFKit would then map every use of the base glyph
 * to the accented letter. Explicit features bypass PDFKit's layout cache, so other text keeps the defaults.
 */
function getShapingOptions(text: string): object {
  return EXTENDED_LATIN_PATTERN.test(text) ? { features: { ccmp: false } } : {};
}

/** Measures, wraps and draws text with font fallback, which PDFKit lacks. Lengths are in points. */
export class Typesetter {
  readonly #document: PDFKit.PDFDocument;
  readonly #fonts: LabelFonts;
  /** Widths at font size 1, by weight and text. */
  readonly #unitWidths = new Map<string, number>();

  constructor(document: PDFKit.PDFDocument, fonts: LabelFonts) {
    this.#document = document;
    this.#fonts = fonts;
    for (const [name, { content }] of Object.entries(fonts))
      document.registerFont(name, content);
  }

  measureText(text: string, { weight, size }: TextStyle): number {
    const key = `${weight} ${text}`;
    const unitWidth =
      this.#unitWidths.get(key) ??
      sumBy(splitTextRuns(this.#fonts, text, weight), run =>
        this.#document
          .font(run.fontName, 1)
          .widthOfString(run.text, getShapingOptions(run.text)),
      );
    this.#unitWidths.set(key, unitWidth);
    return unitWidth * size;
  }

  /** Breaks at spaces, and inside a word that is wider than `maxWidth`. */
  wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
    const tokens = normalizeLine(text)
      .split(/(?<= )/)
      .flatMap(word =>
        this.measureText(word, style) > maxWidth
          ? word.split(/(?!\p{M})/u)
          : word,
      );
    const lines: string[] = [];
    let line = '';
    let lineWidth = 0;
    for (const token of tokens) {
      const tokenWidth = this.measureText(token, style);
      if (line && lineWidth + tokenWidth > maxWidth) {
        lines.push(line.trim());
        line = '';
        lineWidth = 0;
      }
      line += token;
      lineWidth += tokenWidth;
    }
    return [...lines, line.trim()];
  }

  drawText(
    text: string,
    { weight, size }: TextStyle,
    left: number,
    top: number,
  ): void {
    let runLeft = left;
    for (const run of splitTextRuns(this.#fonts, text, weight)) {
      this.#document
        .font(run.fontName, size)
        .text(run.text, runLeft, top + size, {
          ...getShapingOptions(run.text),
          lineBreak: false,
          baseline: 'alphabetic',
        });
      runLeft += this.#document.widthOfString(
        run.text,
        getShapingOptions(run.text),
      );
    }
  }
}
