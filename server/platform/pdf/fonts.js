/** PDFKit draws with one font at a time, so text is split into runs that each have a font with their glyphs. */
import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import { addPairLayout } from './addPairLayout.js';

const { resolve } = createRequire(import.meta.url);

export const REGULAR_FONT = '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf';
export const STRONG_FONT = '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf';
// Covers nearly all of Unicode, including Chinese, Japanese, Korean and emoji, but has no shaping rules.
const FALLBACK_FONT = '@fontsource/unifontex/files/unifontex-latin-400-normal.woff';

const RIGHT_TO_LEFT_SCRIPTS = ['Arabic', 'Hebrew'];
/** Each has its own Noto Sans package. */
const SHAPED_SCRIPTS = [...RIGHT_TO_LEFT_SCRIPTS, 'Bengali', 'Gujarati', 'Gurmukhi', 'Tamil', 'Thai'];

/** Matches a phrase in `script`, with the spaces, punctuation and digits inside it. */
function buildPhrasePattern(script) {
  const wordCharacters = String.raw`\p{scx=${script}}\p{Join_Control}\d`;
  return String.raw`(?<${script}>\p{sc=${script}}(?:[ .,:&'\/\-]*[${wordCharacters}])*)`;
}

const SEGMENT_PATTERN = new RegExp(`${SHAPED_SCRIPTS.map(buildPhrasePattern).join('|')}|.`, 'gu');

const fontsByModuleName = new Map();

export function loadFont(moduleName) {
  if (!fontsByModuleName.has(moduleName))
    fontsByModuleName.set(moduleName, addPairLayout(openSync(resolve(moduleName))));
  return fontsByModuleName.get(moduleName);
}

/**
 * fontkit reverses a whole right-to-left line, so numbers are reversed beforehand to read left to right.
 * A no-break space keeps each number on a line that fontkit will reverse.
 */
function reverseNumbers(phrase) {
  return phrase
    .replace(/\p{Nd}+(?:[.,:/-]\p{Nd}+)*/gu, (number) => [...number].reverse().join(''))
    .replace(/ (?=\p{Nd})/gu, '\u00A0');
}

function buildPhraseRun(phrase, script) {
  const packageName = `@expo-google-fonts/noto-sans-${script.toLowerCase()}`;
  return {
    font: loadFont(`${packageName}/400Regular/NotoSans${script}_400Regular.ttf`),
    text: RIGHT_TO_LEFT_SCRIPTS.includes(script) ? reverseNumbers(phrase) : phrase,
    // With `features`, PDFKit shapes a line as a whole instead of word by word from the left.
    features: [],
  };
}

function buildCharacterRun(character, mainFont) {
  const hasGlyph = mainFont.hasGlyphForCodePoint(character.codePointAt(0));
  return { font: hasGlyph ? mainFont : loadFont(FALLBACK_FONT), text: character };
}

/** Splits `text`, which has no line break, into `[{ font, text, features? }]`. */
export function splitIntoRuns(text, mainFont) {
  const runs = [];
  for (const { 0: segment, groups } of text.normalize().matchAll(SEGMENT_PATTERN)) {
    const script = SHAPED_SCRIPTS.find((name) => groups[name]);
    const run = script ? buildPhraseRun(segment, script) : buildCharacterRun(segment, mainFont);
    if (runs.at(-1)?.font === run.font) runs.at(-1).text += run.text;
    else runs.push(run);
  }
  return runs;
}
