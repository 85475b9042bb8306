export * from './colors';
export * from './metrics';
export * from './shadows';
export * from './typography';
