import { chunk, clamp } from 'es-toolkit';
import { normalizeLine } from '../../../utils/text';
import { type FontFace, type FontWeight, selectFontFace } from './labelFonts';
import type { Label } from './readLabels';
import type { TextStyle, Typesetter } from './Typesetter';

// Lengths are in points, at 72 per inch.
export const PAGE_WIDTH = 288;
export const PAGE_HEIGHT = 144;
export const MARGIN = 9;
export const FOOTER_TOP = 124;
export const LINE_HEIGHT_RATIO = 1.22;
const HEADER_TOP = 6;
const BLOCK_GAP = 2;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const CODE_WIDTH = 72;
const ROUTE_WIDTH = 172;
const INGREDIENT_SIZES = [8, 7.5, 7, 6.5];
const MIN_SIZE = 6;
// These styles are for generated text, which the standard font covers.
const STANDARD_BOLD: FontFace = { weight: 'bold', isEmbedded: false };
const CODE_STYLE: TextStyle = { ...STANDARD_BOLD, size: 16 };
const ALLERGEN_STYLE: TextStyle = { ...STANDARD_BOLD, size: 8 };
const FOOTER_STYLE: TextStyle = { ...STANDARD_BOLD, size: 8.5 };
const CONTINUATION_STYLE: TextStyle = { ...STANDARD_BOLD, size: MIN_SIZE };

export interface TextBlock {
  lines: readonly string[];
  style: TextStyle;
  left: number;
  top: number;
}

interface FieldFormat {
  weight: FontWeight;
  minSize: number;
  maxSize: number;
  width: number;
  maxLineCount: number;
}

const FIELD_FORMATS = {
  customerName: {
    weight: 'bold',
    minSize: 8,
    maxSize: 13,
    width: CONTENT_WIDTH - CODE_WIDTH,
    maxLineCount: 2,
  },
  address: {
    weight: 'regular',
    minSize: MIN_SIZE,
    maxSize: 7.5,
    width: CONTENT_WIDTH - CODE_WIDTH,
    maxLineCount: 3,
  },
  dishName: {
    weight: 'bold',
    minSize: 8,
    maxSize: 10,
    width: CONTENT_WIDTH,
    maxLineCount: 2,
  },
  route: {
    weight: 'bold',
    minSize: 7,
    maxSize: FOOTER_STYLE.size,
    width: ROUTE_WIDTH,
    maxLineCount: 1,
  },
} satisfies Record<string, FieldFormat>;

function getBottom({ top, lines, style }: TextBlock): number {
  return top + lines.length * style.size * LINE_HEIGHT_RATIO;
}

/** Shrinks the field to one line, then wraps it, then truncates it. */
function layOutField(
  typesetter: Typesetter,
  label: Label,
  field: keyof typeof FIELD_FORMATS,
  top: number,
): TextBlock {
  const { weight, minSize, maxSize, width, maxLineCount } =
    FIELD_FORMATS[field];
  const text = normalizeLine(label[field]);
  const face = selectFontFace(text, weight);
  const unitWidth = typesetter.measureText(`${text} `, { ...face, size: 1 });
  const style = { ...face, size: clamp(width / unitWidth, minSize, maxSize) };
  const allLines = typesetter.wrapText(text, style, width);
  const lines = allLines.slice(0, maxLineCount);
  if (allLines.length > maxLineCount) lines.push(`${lines.pop() ?? ''}…`);
  return { lines, style, left: MARGIN, top };
}

function alignRight(
  typesetter: Typesetter,
  text: string,
  style: TextStyle,
  top: number,
): TextBlock {
  const left = PAGE_WIDTH - MARGIN - typesetter.measureText(text, style);
  return { lines: [text], style, left, top };
}

/** Shrinks `text` down to `MIN_SIZE`, then continues on further pages. Returns the blocks of each page. */
function layOutIngredients(
  typesetter: Typesetter,
  text: string,
  top: number,
): TextBlock[][] {
  const face = selectFontFace(text, 'regular');
  function createBlock(size: number): TextBlock {
    const style: TextStyle = { ...face, size };
    return {
      lines: typesetter.wrapText(text, style, CONTENT_WIDTH),
      style,
      left: MARGIN,
      top,
    };
  }
  function getLineCapacity(size: number): number {
    return Math.floor(
      (FOOTER_TOP - BLOCK_GAP - top) / (size * LINE_HEIGHT_RATIO),
    );
  }
  function isWithinPage({ lines, style }: TextBlock): boolean {
    return lines.length <= getLineCapacity(style.size);
  }

  const smallestBlock = createBlock(MIN_SIZE);
  if (isWithinPage(smallestBlock))
    return [
      [INGREDIENT_SIZES.map(createBlock).find(isWithinPage) ?? smallestBlock],
    ];
  const pages = chunk(smallestBlock.lines, getLineCapacity(MIN_SIZE) - 1);
  return pages.map((lines, index) => {
    const block = { ...smallestBlock, lines };
    const status =
      index + 1 < pages.length
        ? 'Ingredients continue on the next label'
        : 'End of ingredients';
    return [
      block,
      alignRight(
        typesetter,
        `${status} (part ${index + 1}/${pages.length})`,
        CONTINUATION_STYLE,
        getBottom(block),
      ),
    ];
  });
}

/** Yields the blocks of each page of each portion. Every page repeats all fields except the ingredients. */
export function* layOutLabel(
  typesetter: Typesetter,
  label: Label,
): Generator<TextBlock[]> {
  const code = alignRight(
    typesetter,
    label.code,
    CODE_STYLE,
    HEADER_TOP - BLOCK_GAP,
  );
  const name = layOutField(typesetter, label, 'customerName', HEADER_TOP);
  const address = layOutField(typesetter, label, 'address', getBottom(name));
  const dish = layOutField(
    typesetter,
    label,
    'dishName',
    getBottom(address) + BLOCK_GAP,
  );
  const allergens: TextBlock = {
    lines: typesetter.wrapText(label.allergens, ALLERGEN_STYLE, CONTENT_WIDTH),
    style: ALLERGEN_STYLE,
    left: MARGIN,
    top: getBottom(dish) + BLOCK_GAP,
  };
  const footerTextTop = FOOTER_TOP + BLOCK_GAP;
  const route = layOutField(typesetter, label, 'route', footerTextTop);
  const ingredientPages = layOutIngredients(
    typesetter,
    normalizeLine(label.ingredients),
    getBottom(allergens) + BLOCK_GAP,
  );
  for (
    let portionNumber = 1;
    portionNumber <= label.quantity;
    portionNumber++
  ) {
    const portion = alignRight(
      typesetter,
      `${label.date} · ${portionNumber} of ${label.quantity}`,
      FOOTER_STYLE,
      footerTextTop,
    );
    for (const ingredients of ingredientPages)
      yield [
        name,
        code,
        address,
        dish,
        allergens,
        ...ingredients,
        route,
        portion,
      ];
  }
}
