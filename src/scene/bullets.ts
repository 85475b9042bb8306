import type { BulletType } from './types';

export const BULLET_INDENTS_EM: Record<BulletType, number> = { dot: 1.2, dash: 1.2, number: 1.6 };

/** Returns the marker of the point at the zero-based `pointIndex`. */
export function getBulletMarker(bulletType: BulletType, pointIndex: number): string {
  switch (bulletType) {
    case 'dot':
      return '•';
    case 'dash':
      return '–';
    case 'number':
      return `${pointIndex + 1}.`;
  }
}
