import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import anyAscii from 'any-ascii';
import { create, type Font } from 'fontkit';
import { LRUCache } from 'lru-cache';

export type FontWeight = 'regular' | 'bold';
type FontName = FontWeight | 'cjk' | 'hangul';

export interface FontFace {
  weight: FontWeight;
  /** False for Helvetica, which every PDF viewer has, and which needs no font file and no shaping. */
  isEmbedded: boolean;
}

export interface TextRun {
  text: string;
  /** A font to embed, or the name of a standard font. */
  font: Font | string;
}

// Characters of WinAnsiEncoding, the standard fonts' encoding.
const STANDARD_TEXT_PATTERN = /^[ -~¡-¬®-ÿ–—‘’“”…]*$/;
// Scripts that need neither reordering nor right-to-left layout.
const SIMPLE_SCRIPT_PATTERN =
  /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Common}\p{sc=Inherited}]/u;

const HANGUL_PATTERN = /\p{sc=Hangul}/u;

const FONT_SPECIFIERS: Record<FontName, string> = {
  regular: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  bold: '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
  hangul: '@expo-google-fonts/nanum-gothic/700Bold/NanumGothic_700Bold.ttf',
  cjk: '@expo-google-fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf',
};

const STANDARD_FONTS: Record<FontWeight, string> = {
  regular: 'Helvetica',
  bold: 'Helvetica-Bold',
};

/** Reads a font at its first use, and releases it after a minute without use. */
const fontCache = new LRUCache<FontName, Font>({
  ttl: 60_000,
  ttlAutopurge: true,
  updateAgeOnGet: true,
  memoMethod: name =>
    create(
      readFileSync(
        createRequire(import.meta.url).resolve(FONT_SPECIFIERS[name]),
      ),
    ) as Font,
});

export function selectFontFace(text: string, weight: FontWeight): FontFace {
  return { weight, isEmbedded: !STANDARD_TEXT_PATTERN.test(text) };
}

function toCharacterRun(character: string, weight: FontWeight): TextRun {
  const candidates: FontName[] = HANGUL_PATTERN.test(character)
    ? ['hangul']
    : [weight, 'cjk', 'hangul'];
  const fontName =
    SIMPLE_SCRIPT_PATTERN.test(character) &&
    candidates.find(name =>
      fontCache.memo(name).hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    );
  return fontName
    ? { text: character, font: fontCache.memo(fontName) }
    : { text: anyAscii(character), font: fontCache.memo(weight) };
}

/** Splits `text` by the font that has its glyphs. A character that no font can print is romanized. */
export function splitTextRuns(
  text: string,
  { weight, isEmbedded }: FontFace,
): TextRun[] {
  if (!isEmbedded) return [{ text, font: STANDARD_FONTS[weight] }];
  const runs: TextRun[] = [];
  for (const character of text.replace(
    /\p{Default_Ignorable_Code_Point}/gu,
    '',
  )) {
    const run = toCharacterRun(character, weight);
    const lastRun = runs.at(-1);
    if (lastRun?.font === run.font) lastRun.text += run.text;
    else runs.push(run);
  }
  return runs;
}
