import { renderCementSurface } from './cementSurface.js';

const CELL_POSITIONS = ['0', '50%'].flatMap((y) => ['0', '50%'].map((x) => [x, y]));

// Each motif draws one quarter of a 100 × 100 cell whose centre is the origin.
const MOTIFS = {
  flower: (primary, accent) => `
    <path d="M0-7Q12-25 0-45Q-12-25 0-7M50 36Q47 47 36 50H50Z" fill="${primary}"/>
    <path d="M6-6Q21-10 23-23Q10-21 6-6" fill="${accent}"/><circle r="4" fill="${accent}"/>
    <circle cx="50" cy="50" r="23" fill="none" stroke="${primary}" stroke-width="3.5"/>`,
  star: (primary, accent) => `
    <path d="M0-42L12.3-29.7H29.7V-12.3L42 0L41 1H25L26 0L18.4-7.6V-18.4H7.6L0-26ZM50 28L43 43L28 50H50Z" fill="${primary}"/>
    <path d="M0 0L4-10L0-19L-4-10ZM0 0L10-4L13-13L4-10ZM-9-50L0-44L9-50Z" fill="${accent}"/>
    <circle cx="36" cy="36" r="3.5" fill="${accent}"/>`,
  quatrefoil: (primary, accent) => `
    <path d="M-20-20A21 21 0 1 1 20-20" fill="none" stroke="${primary}" stroke-width="4.5" stroke-linecap="round"/>
    <path d="M0-4C14-20 4-26 0-35C-4-26-14-20 0-4M50 30Q46 46 30 50H50Z" fill="${accent}"/>
    <circle cx="11" cy="11" r="2.5" fill="${primary}"/><circle cx="35" cy="35" r="4" fill="${primary}"/>`,
  petal: (primary, accent) => `
    <path d="M0-50A50 50 0 0 1 50 0A50 50 0 0 1 0-50" fill="${primary}"/>
    <path d="M0-19Q3-3 19 0L-2 2ZM50 34Q47 47 34 50H50Z" fill="${accent}"/>`,
  diamond: (primary, accent) => `
    <path d="M0-46L46 0M0-20L20 0" stroke="${primary}" stroke-width="7" stroke-linecap="square"/>
    <path d="M0-33L33 0" stroke="${accent}" stroke-width="2.5" stroke-linecap="square"/>
    <path d="M50 14L14 50H30L50 30ZM0-8L8 0L0 8Z" fill="${accent}"/><path d="M50 38L38 50H50Z" fill="${primary}"/>`,
};

/** A square of 2 × 2 four-fold symmetric cells. palette: [ground, primary, accent]. */
export function renderEncaustic(context, { palette: [ground, primary, accent], motif }) {
  const quarter = MOTIFS[motif](primary, accent);
  const quarters = [0, 90, 180, 270].map((angle) => `<g transform="rotate(${angle})">${quarter}</g>`);
  const cells = CELL_POSITIONS.map(
    ([x, y]) => `<svg x="${x}" y="${y}" width="50%" height="50%" viewBox="-50 -50 100 100">
      <path d="M-50-50H50V50H-50Z" fill="${ground}"/>${quarters.join('')}
      <path d="M-50-50H50V50H-50Z" fill="none" stroke="#CBC4B6" stroke-width="0.9"/>
    </svg>`,
  );
  return renderCementSurface(context, cells.join(''));
}
