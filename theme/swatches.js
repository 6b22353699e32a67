const SWATCH_COLORS = {
  white: '#FAFAF7',
  ivory: '#F3EBD8',
  cream: '#F3E6C8',
  beige: '#DCC7A3',
  sand: '#D8C096',
  taupe: '#A3927F',
  silver: '#C4C6CA',
  grey: '#A0A1A4',
  gray: '#A0A1A4',
  charcoal: '#4A4B50',
  black: '#17171A',
  brown: '#8A5F3A',
  terracotta: '#BC6440',
  red: '#A8322D',
  orange: '#DD8438',
  yellow: '#E3B94A',
  gold: '#C9A24B',
  green: '#2F6B4F',
  teal: '#38878A',
  blue: '#3A6EA0',
  purple: '#6F5391',
  pink: '#E2ABA6',
};

const MULTICOLOUR_SWATCH = ['#BC6440', '#E3B94A', '#2F6B4F', '#3A6EA0'];

/** Returns gradient stops for a product colour such as 'Light Grey'. An unknown name is multicoloured. */
export function getSwatchGradient(colourName) {
  const words = colourName.toLowerCase().split(/\W+/);
  const knownWord = Object.keys(SWATCH_COLORS).find((word) => words.includes(word));
  return knownWord ? [SWATCH_COLORS[knownWord], SWATCH_COLORS[knownWord]] : MULTICOLOUR_SWATCH;
}
