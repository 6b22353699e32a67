export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** Centres a column of content in a window that is wider than a portrait tablet. */
export const readableWidth = { width: '100%', maxWidth: 840, alignSelf: 'center' };

export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.05)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.18)',
  actionBar: '0 -4px 16px rgba(0, 0, 0, 0.08)',
};

const tabularFigures = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '900', ...tabularFigures },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '900', ...tabularFigures },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '900', ...tabularFigures },
  amount: { fontSize: 18, lineHeight: 24, fontWeight: '900', ...tabularFigures },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700', ...tabularFigures },
  bodyMedium: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22 },
  detailStrong: { fontSize: 14, lineHeight: 20, fontWeight: '700', ...tabularFigures },
  detail: { fontSize: 14, lineHeight: 20 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
};
