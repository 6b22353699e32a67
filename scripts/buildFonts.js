// Writes the font files that documents use, each a subset of a font in an @expo-google-fonts package.
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import {
  FONT_DIRECTORY,
  FONT_FAMILIES,
  getFontPath,
  VARIANT_BY_WEIGHT,
} from '../functions/documents/fontFamilies.js';

const CODE_POINT_COUNT = 0x110000;
// Shaping looks these up whatever the text is: space, the zero-width joiners and the dotted circle.
const SHAPING_CHARACTERS = ' \u200C\u200D\u25CC';
// The licence and its URL in the OpenType name table, which the Open Font License requires in every copy.
const LICENSE_NAME_IDS = [13, 14];

const moduleRequire = createRequire(import.meta.url);
const allCharacters = Array.from({ length: CODE_POINT_COUNT }, (_, codePoint) =>
  String.fromCodePoint(codePoint),
).join('');

function resolveSourcePath({ source }, variant) {
  const packageName = `@expo-google-fonts/${source.toLowerCase().replaceAll(' ', '-')}`;
  return moduleRequire.resolve(`${packageName}/${variant}/${source.replaceAll(' ', '')}_${variant}.ttf`);
}

async function writeFontFiles(family) {
  const characters = allCharacters.replace(new RegExp(`[^${family.characters}]`, 'gu'), '');
  for (const [weight, variant] of Object.entries(VARIANT_BY_WEIGHT)) {
    const sourceBytes = await readFile(resolveSourcePath(family, variant));
    const subsetBytes = await subsetFont(sourceBytes, characters + SHAPING_CHARACTERS, {
      preserveNameIds: LICENSE_NAME_IDS,
      ...family.subsetOptions,
    });
    await writeFile(getFontPath(family, weight), subsetBytes);
  }
}

await rm(FONT_DIRECTORY, { recursive: true, force: true });
await mkdir(FONT_DIRECTORY);
for (const family of FONT_FAMILIES) await writeFontFiles(family);
