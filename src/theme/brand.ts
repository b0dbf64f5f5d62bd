/** Colors that are the same in both schemes. */
export const brand = {
  navy: '#1A2151',
  navyLight: '#2B3478',
  navyGlow: '#3A4594',
  midnight: '#0D112B',
  lime: '#94C23C',
  brightLime: '#B7E65A',
  paleLime: '#DFFFA0',
  limeGradientStart: '#CDF57C',
  limeGradientEnd: '#A6D648',
  white: '#FFFFFF',
  onNavyMuted: '#C7D2FE',
  onNavyFill: 'rgba(255, 255, 255, 0.12)',
  onNavyTrack: 'rgba(255, 255, 255, 0.18)',
};
