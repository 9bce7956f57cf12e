import { sumBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { type FontFace, splitTextRuns, type TextRun } from './labelFonts';

export interface TextStyle extends FontFace {
  size: number;
}

const CACHE_OPTIONS = { max: 2000 };
const EXTENDED_LATIN_PATTERN = /[\u0100-\u024f\u1e00-\u1eff]/;

/**
 * `ccmp` splits an extended Latin letter into base and mark, and PDFKit would then map every use of the base glyph
 * to the accented letter. Explicit features bypass PDFKit's layout cache, so other text keeps the defaults.
 */
function getShapingOptions(text: string): object {
  return EXTENDED_LATIN_PATTERN.test(text) ? { features: { ccmp: false } } : {};
}

function toCacheKey(
  text: string,
  { weight, isEmbedded }: FontFace,
  ...lengths: number[]
): string {
  return [weight, isEmbedded, ...lengths, text].join(' ');
}

function getCachedValue<Value extends object | number>(
  cache: LRUCache<string, Value>,
  key: string,
  computeValue: () => Value,
): Value {
  let value = cache.get(key);
  if (value === undefined) cache.set(key, (value = computeValue()));
  return value;
}

/** Measures, wraps and draws text with font fallback, which PDFKit lacks. Lengths are in points. */
export class Typesetter {
  readonly #document: PDFKit.PDFDocument;
  // Most of a label's text repeats on the next one.
  readonly #wrappedLines = new LRUCache<string, string[]>(CACHE_OPTIONS);
  /** Widths at font size 1. */
  readonly #unitWidths = new LRUCache<string, number>(CACHE_OPTIONS);

  constructor(document: PDFKit.PDFDocument) {
    this.#document = document;
  }

  #selectFont({ font }: TextRun, size: number): PDFKit.PDFDocument {
    // PDFKit accepts a parsed fontkit font, which its type declarations omit.
    return this.#document.font(font as string, size);
  }

  #measureRun(run: TextRun, size: number): number {
    return this.#selectFont(run, size).widthOfString(
      run.text,
      getShapingOptions(run.text),
    );
  }

  measureText(text: string, style: TextStyle): number {
    const unitWidth = getCachedValue(
      this.#unitWidths,
      toCacheKey(text, style),
      () => sumBy(splitTextRuns(text, style), run => this.#measureRun(run, 1)),
    );
    return unitWidth * style.size;
  }

  /** Breaks at spaces, and inside a word that is wider than `maxWidth`. */
  wrapText(
    text: string,
    style: TextStyle,
    maxWidth: number,
  ): readonly string[] {
    return getCachedValue(
      this.#wrappedLines,
      toCacheKey(text, style, style.size, maxWidth),
      () => this.#breakLines(text, style, maxWidth),
    );
  }

  #breakLines(text: string, style: TextStyle, maxWidth: number): string[] {
    if (this.measureText(text, style) <= maxWidth) return [text];
    const tokens = text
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

  drawText(text: string, style: TextStyle, left: number, top: number): void {
    let runLeft = left;
    const { size } = style;
    const runs = splitTextRuns(text, style);
    for (const run of runs) {
      this.#selectFont(run, size).text(run.text, runLeft, top + size, {
        ...getShapingOptions(run.text),
        lineBreak: false,
        baseline: 'alphabetic',
      });
      if (run !== runs.at(-1)) runLeft += this.#measureRun(run, size);
    }
  }
}
