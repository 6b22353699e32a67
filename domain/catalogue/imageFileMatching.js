import { groupBy } from '../common/arrays.js';
import { splitSearchWords } from '../common/searchTokens.js';
import { splitFileName } from '../media/fileNames.js';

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
    const fileWords = splitSearchWords(splitFileName(fileName).baseName);
    const candidates = [...new Set(listWordRuns(fileWords))]
      .flatMap((wordRun) => productsByCode.get(wordRun) ?? [])
      .filter((product) => containsCode(fileWords, product));
    const matches = candidates.filter(({ code }) =>
      candidates.every((other) => containsCode(splitSearchWords(code), other)),
    );
    return matches.length === 1 ? matches[0] : null;
  });
}
