// All lengths are in dp.

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radii = {
  small: 8,
  tile: 12,
  button: 14,
  card: 16,
  sheet: 24,
  signInSheet: 36,
  pill: 999,
};

export const sizes = { touchTarget: 48, control: 52, header: 60, maxContentWidth: 600 };

export const MAX_FONT_SCALE = 2;
/** For titles and the labels of controls and badges, so that their words fit a narrow screen. */
export const MAX_MEDIUM_FONT_SCALE = 1.6;
/** For text that is already large, or that sits in a shape of fixed size. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
