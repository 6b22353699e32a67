import { groupBy } from '../common/arrays.js';
import { splitSearchWords } from '../common/searchTokens.js';
import { splitFileName } from '../media/fileNames.js';

const YEAR = String.raw`20\d\d`;
const MONTH = '(?:0[1-9]|1[0-2])';
const MONTH_NAME =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DAY = String.raw`(?:[12]\d|3[01]|0?[1-9])`;
const DATES = [
  `${YEAR}[ _.-]${MONTH}[ _.-]${DAY}`,
  String.raw`${YEAR}${MONTH}[0-3]\d`,
  String.raw`${DAY}[_.-]${DAY}[_.-](?:20)?\d\d`,
  `(?:${DAY}[ _-])?${MONTH_NAME}[ _-](?:${DAY},?[ _-])?${YEAR}`,
];
const TIME = String.raw`,?[ _t-](?:at )?\d\d?(?:[ _.:-]?\d\d){1,2}(?:[_.-]?\d{3})?`;
const COUNTER = String.raw`[ _-](?:wa)?\d+`;

// What a camera, a scanner, a messaging app or a copy command puts in a name.
const GENERATED_PARTS = [
  `(?:${DATES.join('|')})(?:${TIME})?`,
  String.raw`(?:img|mvimg|dsc[nf]?|pxl|dji|gopr)[ _-]?e?\d{4,}(?:${COUNTER})*`,
  String.raw`^(?:image|photo|picture|scan|screenshot)[ _-]?\d{1,3}$`,
  String.raw`\(\d\d?\)$`,
];
const GENERATED_PART_PATTERN = new RegExp(
  String.raw`(?<![a-z\d])(?:${GENERATED_PARTS.join('|')})(?![a-z\d])`,
  'gi',
);

/** Returns every run of consecutive words, joined. */
function listWordRuns(words) {
  return words.flatMap((_, start) =>
    words.slice(start).map((__, offset) => words.slice(start, start + offset + 1).join('')),
  );
}

/** 'KH-21 (2)' must not match code KH-212, so a name may omit a code's separators but not add any. */
function containsCode(fileWords, { code }) {
  const codeWords = splitSearchWords(code);
  return (
    fileWords.includes(codeWords.join('')) || ` ${fileWords.join(' ')} `.includes(` ${codeWords.join(' ')} `)
  );
}

/**
 * Returns the product for each of fileNames, or null: the one whose code appears in the name, in any case.
 * Where one code contains another, the longer wins. A name with two unrelated codes matches neither.
 */
export function matchFileNames(fileNames, products) {
  const productsByCode = groupBy(products, ({ code }) => splitSearchWords(code).join(''));

  return fileNames.map((fileName) => {
    const fileWords = splitSearchWords(splitFileName(fileName).baseName.replace(GENERATED_PART_PATTERN, ' '));
    const candidates = [...new Set(listWordRuns(fileWords))]
      .flatMap((wordRun) => productsByCode.get(wordRun) ?? [])
      .filter((product) => containsCode(fileWords, product));
    const matches = candidates.filter(({ code }) =>
      candidates.every((other) => containsCode(splitSearchWords(code), other)),
    );
    return matches.length === 1 ? matches[0] : null;
  });
}
