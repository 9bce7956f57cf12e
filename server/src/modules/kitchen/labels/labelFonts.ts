import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import anyAscii from 'any-ascii';
import { once } from 'es-toolkit';
import { create, type Font } from 'fontkit';

export type FontWeight = 'regular' | 'bold';
type FontName = FontWeight | 'cjk' | 'hangul';

interface FontFile {
  content: Buffer;
  font: Font;
}

export type LabelFonts = Record<FontName, FontFile>;

export interface TextRun {
  text: string;
  fontName: FontName;
}

// Scripts that need neither reordering nor right-to-left layout.
const SIMPLE_SCRIPT_PATTERN =
  /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Common}\p{sc=Inherited}]/u;

async function readFont(specifier: string): Promise<FontFile> {
  const content = await readFile(
    createRequire(import.meta.url).resolve(specifier),
  );
  return { content, font: create(content) as Font };
}

export const loadLabelFonts = once(async (): Promise<LabelFonts> => ({
  regular: await readFont(
    '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  ),
  bold: await readFont(
    '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
  ),
  hangul: await readFont(
    '@expo-google-fonts/nanum-gothic/700Bold/NanumGothic_700Bold.ttf',
  ),
  cjk: await readFont(
    '@expo-google-fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf',
  ),
}));

function toCharacterRun(
  fonts: LabelFonts,
  character: string,
  weight: FontWeight,
): TextRun {
  const fontName =
    SIMPLE_SCRIPT_PATTERN.test(character) &&
    ([weight, 'cjk', 'hangul'] as const).find(name =>
      fonts[name].font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    );
  return fontName
    ? { text: character, fontName }
    : { text: anyAscii(character), fontName: weight };
}

/** Splits `text` by the font that has its glyphs. A character that no font can print is romanized. */
export function splitTextRuns(
  fonts: LabelFonts,
  text: string,
  weight: FontWeight,
): TextRun[] {
  const runs: TextRun[] = [];
  for (const character of text.replace(
    /\p{Default_Ignorable_Code_Point}/gu,
    '',
  )) {
    const run = toCharacterRun(fonts, character, weight);
    const lastRun = runs.at(-1);
    if (lastRun?.fontName === run.fontName) lastRun.text += run.text;
    else runs.push(run);
  }
  return runs;
}
