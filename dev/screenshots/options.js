import { parseArgs } from 'node:util';

const COLOR_SCHEMES = ['light', 'dark'];
const USAGE =
  'Usage: npm run screenshots -- <outputDirectory> [--only <regex>] [--viewport 360x640] [--scheme light|dark] [--large-text]';

function parseViewport(text) {
  const match = /^([1-9]\d*)x([1-9]\d*)$/.exec(text);
  if (!match) throw new Error(`--viewport must be <width>x<height>, received "${text}"`);
  return { width: Number(match[1]), height: Number(match[2]) };
}

export function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      only: { type: 'string', default: '' },
      viewport: { type: 'string' },
      scheme: { type: 'string' },
      'large-text': { type: 'boolean', default: false },
    },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  if (values.scheme && !COLOR_SCHEMES.includes(values.scheme)) {
    throw new Error(`--scheme must be light or dark, received "${values.scheme}"`);
  }

  return {
    outputDirectory: positionals[0],
    namePattern: new RegExp(values.only),
    contextOptions: values.viewport ? { viewport: parseViewport(values.viewport) } : {},
    hasLargeText: values['large-text'],
    colorSchemes: values.scheme ? [values.scheme] : COLOR_SCHEMES,
  };
}
