import type { Theme } from './themes';
import type { Tone } from './tones';

/** A `Tone` stands for the text color that is legible on that tone's background. */
export type TextTone =
  Tone | 'heading' | 'text' | 'muted' | 'link' | 'onSelection' | 'onNavyMuted' | 'onNavyAccent';

export function getTextColor(theme: Theme, tone: TextTone): string {
  switch (tone) {
    case 'heading':
    case 'text':
    case 'muted':
    case 'link':
    case 'onSelection':
      return theme.colors[tone];
    case 'onNavyMuted':
      return theme.brand.onNavyMuted;
    case 'onNavyAccent':
      return theme.brand.brightLime;
    default:
      return theme.tones[tone].foreground;
  }
}
