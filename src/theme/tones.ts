import type { Band } from '../../engine/src/index.ts';
import { brand } from './brand';
import { darkColors, lightColors } from './colors';

export type Tone =
  'neutral' | 'success' | 'danger' | 'warning' | 'info' | 'tutor' | 'lime' | 'onNavy';

export interface ToneColors {
  /** Text and icons. */
  foreground: string;
  /** Badges, tiles and callouts. */
  background: string;
  /** Large areas, such as a graded choice. */
  surface: string;
  /** Bars and rings; never text. */
  solid: string;
}

export type Tones = Record<Tone, ToneColors>;

const brandTones = {
  lime: {
    foreground: brand.midnight,
    background: brand.paleLime,
    surface: brand.paleLime,
    solid: brand.lime,
  },
  onNavy: {
    foreground: brand.white,
    background: brand.onNavyFill,
    surface: brand.onNavyFill,
    solid: brand.brightLime,
  },
};

export const lightTones: Tones = {
  ...brandTones,
  neutral: {
    foreground: lightColors.heading,
    background: lightColors.fill,
    surface: lightColors.card,
    solid: lightColors.selection,
  },
  success: { foreground: '#166534', background: '#DCFCE7', surface: '#F0FDF4', solid: '#16A34A' },
  danger: { foreground: '#B91C1C', background: '#FEE2E2', surface: '#FEF2F2', solid: '#DC2626' },
  warning: { foreground: '#92400E', background: '#FEF3C7', surface: '#FFFBEB', solid: '#D97706' },
  info: { foreground: '#1D4ED8', background: '#E5F1FF', surface: '#F2F7FF', solid: '#2563EB' },
  tutor: { foreground: '#6D28D9', background: '#F1ECFF', surface: '#F8F5FF', solid: '#7C3AED' },
};

export const darkTones: Tones = {
  ...brandTones,
  neutral: {
    foreground: darkColors.heading,
    background: darkColors.fill,
    surface: darkColors.card,
    solid: darkColors.selection,
  },
  success: { foreground: '#86EFAC', background: '#12382A', surface: '#102A26', solid: '#34C76F' },
  danger: { foreground: '#FCA5A5', background: '#451A25', surface: '#311626', solid: '#F05252' },
  warning: { foreground: '#FCD34D', background: '#40301A', surface: '#2C241F', solid: '#F59E0B' },
  info: { foreground: '#A8C7FF', background: '#1A2F66', surface: '#152350', solid: '#4C86F9' },
  tutor: { foreground: '#CDBDFF', background: '#2E2363', surface: '#211B4D', solid: '#A78BFA' },
};

const BAND_TONES: Record<Band, Tone> = {
  wellBelow: 'danger',
  borderline: 'warning',
  nearPassing: 'info',
  likelyPassing: 'success',
};

export function getBandTone(band: Band | null): Tone {
  return band === null ? 'neutral' : BAND_TONES[band];
}
