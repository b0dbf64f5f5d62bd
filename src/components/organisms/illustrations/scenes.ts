import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { createCirclePath, createRectPath, type Shape } from './shapes';

interface Scene {
  /** Back to front. */
  shapes: Shape[];
  badgeIcon: LucideIcon | null;
}

export const SCENES = {
  caughtUp: {
    badgeIcon: Check,
    shapes: [
      { paint: 'dark', path: createRectPath(42, 48, 94, 108), rotation: -12 },
      { paint: 'paper', path: createRectPath(60, 40, 96, 112), rotation: 6 },
      { paint: 'softLine', path: 'M80 64h56M80 80h36M80 96h48', rotation: 6 },
    ],
  },
  empty: {
    badgeIcon: Plus,
    shapes: [
      { paint: 'soft', path: 'M60 78h80l20 38H40z' },
      { paint: 'paper', path: createRectPath(68, 44, 68, 84, 10), rotation: -6 },
      { paint: 'softLine', path: 'M84 66h36M84 82h22', rotation: -6 },
      { paint: 'dark', path: 'M40 114h34l7 14h38l7-14h34v28q0 14-14 14H54q-14 0-14-14z' },
    ],
  },
  search: {
    badgeIcon: null,
    shapes: [
      { paint: 'paper', path: createRectPath(46, 38, 92, 116), rotation: -7 },
      { paint: 'softLine', path: 'M64 62h54M64 78h30M64 94h18M64 110h12', rotation: -7 },
      { paint: 'accent', path: createCirclePath(122, 112, 28) },
      { paint: 'thickLine', path: `${createCirclePath(122, 112, 30)}M145 135l22 22` },
    ],
  },
  error: {
    badgeIcon: TriangleAlert,
    shapes: [
      {
        paint: 'dark',
        path: 'M56 46h42l-12 28 16 24-16 26 10 30H56q-14 0-14-14V60q0-14 14-14z',
        rotation: -8,
      },
      {
        paint: 'paper',
        path: 'M108 44h36q14 0 14 14v80q0 14-14 14h-30l-10-30 14-26-20-24z',
        rotation: 6,
      },
      { paint: 'softLine', path: 'M122 68h20M132 86h10', rotation: 6 },
    ],
  },
  offline: {
    badgeIcon: WifiOff,
    shapes: [
      { paint: 'dark', path: 'M98 108a20 20 0 0 1-2-40 28 28 0 0 1 53-2 21 21 0 0 1 1 42z' },
      { paint: 'paper', path: 'M58 142a26 26 0 0 1-3-52 37 37 0 0 1 71-4 28 28 0 0 1 4 56z' },
      { paint: 'softLine', path: 'M66 116h10M90 116h2M106 116h10' },
    ],
  },
  locked: {
    badgeIcon: Sparkles,
    shapes: [
      { paint: 'thickLine', path: 'M74 92V70a26 26 0 0 1 52 0v22', rotation: -6 },
      { paint: 'paper', path: createRectPath(52, 84, 96, 76, 18), rotation: -6 },
      { paint: 'dark', path: createCirclePath(100, 115, 10), rotation: -6 },
      { paint: 'darkLine', path: 'M100 120v16', rotation: -6 },
    ],
  },
  flashcards: {
    badgeIcon: RefreshCw,
    shapes: [
      { paint: 'dark', path: createRectPath(42, 48, 116, 82), rotation: -14 },
      { paint: 'accent', path: createRectPath(44, 56, 116, 82), rotation: -5 },
      { paint: 'paper', path: createRectPath(42, 68, 116, 82), rotation: 5 },
      { paint: 'darkLine', path: 'M76 100h48', rotation: 5 },
      { paint: 'softLine', path: 'M86 118h28', rotation: 5 },
    ],
  },
  bookmarks: {
    badgeIcon: Star,
    shapes: [
      { paint: 'dark', path: createRectPath(44, 48, 94, 110), rotation: -9 },
      { paint: 'paper', path: createRectPath(58, 42, 94, 112), rotation: 3 },
      { paint: 'accent', path: 'M108 40q0-4 4-4h20q4 0 4 4v54l-14-11-14 11z', rotation: 3 },
      { paint: 'softLine', path: 'M76 68h16M76 84h16M76 112h40M76 128h28', rotation: 3 },
    ],
  },
  tutor: {
    badgeIcon: Sparkles,
    shapes: [
      { paint: 'dark', path: 'M96 42h50q16 0 16 16v34H96q-16 0-16-16V58q0-16 16-16z' },
      { paint: 'softLine', path: 'M102 62h38' },
      { paint: 'paper', path: 'M54 82h70q16 0 16 16v32q0 16-16 16H62l-24 14V98q0-16 16-16z' },
      { paint: 'softLine', path: 'M58 105h60M58 122h38' },
    ],
  },
  mock: {
    badgeIcon: Flag,
    shapes: [
      { paint: 'thickLine', path: 'M88 36h24M100 38v14M140 66l7-7' },
      { paint: 'dark', path: createCirclePath(100, 108, 56) },
      { paint: 'paper', path: createCirclePath(100, 108, 45) },
      { paint: 'accent', path: 'M100 108V71a37 37 0 0 1 35 25z' },
      { paint: 'darkLine', path: 'M100 82v26l-17 13' },
    ],
  },
  chart: {
    badgeIcon: TrendingUp,
    shapes: [
      { paint: 'dark', path: createRectPath(36, 56, 116, 98), rotation: -9 },
      { paint: 'paper', path: createRectPath(44, 48, 116, 100) },
      { paint: 'soft', path: createRectPath(60, 108, 20, 24, 6) },
      { paint: 'dark', path: createRectPath(88, 88, 20, 44, 6) },
      { paint: 'accent', path: createRectPath(116, 66, 20, 66, 6) },
    ],
  },
} satisfies Record<string, Scene>;

export type IllustrationName = keyof typeof SCENES;
