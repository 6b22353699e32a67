export const COLORS = {
  accent: '#A3121F',
  accentTint: '#FBECED',
  onAccent: '#FFFFFF',
  text: '#16161A',
  secondaryText: '#5F5F69',
  border: '#DCDCE2',
  panel: '#F6F5F4',
};

// Lengths and font sizes are in points.
export const GAP = 14;

export const TEXT_STYLES = {
  title: { size: 26, weight: 'regular', color: COLORS.accent },
  heading: { size: 13, weight: 'bold', color: COLORS.text },
  name: { size: 10, weight: 'bold', color: COLORS.text },
  strong: { size: 8.5, weight: 'bold', color: COLORS.text },
  body: { size: 8.5, weight: 'regular', color: COLORS.text },
  secondary: { size: 8.5, weight: 'regular', color: COLORS.secondaryText },
  caption: { size: 7.5, weight: 'regular', color: COLORS.secondaryText },
  label: { size: 7.5, weight: 'bold', color: COLORS.accent },
};

// pdfkit caches shaping by word, and most of a table's words are new, so kerning them would dominate the time.
export const TABLE_STYLES = {
  strong: { ...TEXT_STYLES.strong, isKerned: false },
  body: { ...TEXT_STYLES.body, isKerned: false },
  caption: { ...TEXT_STYLES.caption, isKerned: false },
};
