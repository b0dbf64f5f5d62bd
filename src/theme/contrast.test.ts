import { themes } from './themes';

const STATUS_TONES = ['neutral', 'success', 'danger', 'warning', 'info', 'tutor'];

function parseColor(color) {
  return color.startsWith('#')
    ? color.match(/\w\w/g).map(pair => parseInt(pair, 16))
    : color.match(/[\d.]+/g).map(Number);
}

/** A translucent token is blended over the lightest navy, its worst case. */
function resolveChannels(theme, tokenPath) {
  const [red, green, blue, alpha = 1] = parseColor(
    tokenPath.split('.').reduce((parent, key) => parent[key], theme),
  );
  const backdrop = parseColor(theme.brand.navyGlow);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + backdrop[index] * (1 - alpha),
  );
}

function computeLuminance(channels) {
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(theme, ...tokenPaths) {
  const luminances = tokenPaths.map(path => computeLuminance(resolveChannels(theme, path)));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function buildPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));
}

const TEXT_PAIRS = [
  ...buildPairs(
    ['colors.heading', 'colors.text', 'colors.muted', 'colors.link'],
    [
      'colors.page',
      'colors.fill',
      'colors.selectionFill',
      ...STATUS_TONES.map(tone => `tones.${tone}.surface`),
    ],
  ),
  ...STATUS_TONES.flatMap(tone =>
    buildPairs(
      [`tones.${tone}.foreground`],
      [`tones.${tone}.background`, `tones.${tone}.surface`, 'colors.page', 'colors.card'],
    ),
  ),
  ...buildPairs(
    ['brand.white', 'brand.onNavyMuted', 'brand.brightLime'],
    ['colors.backdropStart', 'colors.backdropEnd', 'brand.navyGlow', 'brand.midnight'],
  ),
  ...buildPairs(
    ['tones.lime.foreground'],
    ['brand.paleLime', 'brand.brightLime', 'brand.limeGradientStart', 'brand.limeGradientEnd'],
  ),
  ...buildPairs(
    ['colors.onSelection'],
    ['colors.selection', 'tones.success.foreground', 'tones.danger.foreground'],
  ),
  ['tones.onNavy.foreground', 'tones.onNavy.background'],
  ['colors.muted', 'colors.track'],
];

const GRAPHIC_PAIRS = [
  ...buildPairs(
    ['colors.controlBorder', 'colors.selection', 'colors.chartLine'],
    ['colors.page', 'colors.card'],
  ),
  ...STATUS_TONES.map(tone => [`tones.${tone}.solid`, 'colors.card']),
];

describe.each(['light', 'dark'])('the %s theme', scheme => {
  it.each(TEXT_PAIRS)('gives text %s on %s a contrast of 4.5', (foreground, background) => {
    expect(computeContrast(themes[scheme], foreground, background)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(GRAPHIC_PAIRS)('gives graphic %s on %s a contrast of 3', (foreground, background) => {
    expect(computeContrast(themes[scheme], foreground, background)).toBeGreaterThanOrEqual(3);
  });
});
