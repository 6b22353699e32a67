// Every length on a slide is in points.
import { COLORS } from '../../documents/styles.js';

export const SLIDE_SIZE = { width: 960, height: 540 };
export const MARGIN = 40;
export const CONTENT_BOTTOM = 486;
export const FOOTER_TOP = 502;

export const SLIDE_TEXT_STYLES = {
  title: { size: 36, weight: 'bold', color: COLORS.onAccent },
  subtitle: { size: 18, weight: 'regular', color: COLORS.onAccent },
  overline: { size: 12, weight: 'regular', color: COLORS.onAccent },
  heading: { size: 28, weight: 'bold', color: COLORS.text },
  subheading: { size: 18, weight: 'bold', color: COLORS.text },
  contact: { size: 18, weight: 'regular', color: COLORS.text },
  value: { size: 14, weight: 'bold', color: COLORS.text },
  body: { size: 14, weight: 'regular', color: COLORS.text },
  secondary: { size: 13, weight: 'regular', color: COLORS.secondaryText },
  label: { size: 12, weight: 'bold', color: COLORS.accent },
  caption: { size: 10, weight: 'regular', color: COLORS.secondaryText },
};
