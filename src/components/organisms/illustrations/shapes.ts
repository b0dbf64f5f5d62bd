/** Each paint is a fill and stroke that `Illustration` resolves from the theme. */
export type Paint = 'dark' | 'paper' | 'soft' | 'accent' | 'softLine' | 'darkLine' | 'thickLine';

/** An SVG path on a 200 by 200 canvas. `rotation` is in degrees around the canvas center. */
export interface Shape {
  paint: Paint;
  path: string;
  rotation?: number;
}

export function createRectPath(
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 14,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return [
    `M${x + radius} ${y}`,
    `h${innerWidth} ${arc} ${radius} ${radius}`,
    `v${innerHeight} ${arc} ${-radius} ${radius}`,
    `h${-innerWidth} ${arc} ${-radius} ${-radius}`,
    `v${-innerHeight} ${arc} ${radius} ${-radius}z`,
  ].join(' ');
}

export function createCirclePath(centerX: number, centerY: number, radius: number): string {
  return createRectPath(centerX - radius, centerY - radius, 2 * radius, 2 * radius, radius);
}
