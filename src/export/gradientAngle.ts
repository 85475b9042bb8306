import type { Direction, Size } from '@/scene/types';

/** Returns the angle of a gradient's diagonal, in degrees clockwise from the positive x axis. */
export function getGradientAngle({ width, height }: Size, direction: Direction): number {
  return (Math.atan2(height, direction === 'rtl' ? -width : width) * 180) / Math.PI;
}
