export const textVariants = {
  display: { fontSize: 34, lineHeight: 40, weight: 800, letterSpacing: -1.2, maxScale: 1.3 },
  title: { fontSize: 26, lineHeight: 32, weight: 700, letterSpacing: -0.8, maxScale: 1.5 },
  heading: { fontSize: 19, lineHeight: 24, weight: 700, letterSpacing: -0.4 },
  bodyStrong: { fontSize: 16, lineHeight: 21, weight: 600 },
  body: { fontSize: 15, lineHeight: 22, weight: 400 },
  label: { fontSize: 14, lineHeight: 18, weight: 600 },
  caption: { fontSize: 13, lineHeight: 18, weight: 400 },
  tag: { fontSize: 12, lineHeight: 16, weight: 600 },
  sectionLabel: {
    fontSize: 12,
    lineHeight: 16,
    weight: 700,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
};

/** Each weight is its own family, because Android selects no weights in a font loaded at run time. */
export const latinFontByWeight = {
  400: 'Inter_400Regular',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
  800: 'Inter_800ExtraBold',
};

export const japaneseFontByWeight = {
  400: 'BIZUDPGothic_400Regular',
  600: 'BIZUDPGothic_700Bold',
  700: 'BIZUDPGothic_700Bold',
  800: 'BIZUDPGothic_700Bold',
};
