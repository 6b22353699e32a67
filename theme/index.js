export * from './swatches.js';
export * from './ThemeProvider.js';
export * from './tokens.js';
