export * from './colors';
export * from './dumpIcons';
export * from './fonts';
export * from './metrics';
export * from './pinShape';
export * from './useTheme';
