export * from './colors';
export * from './fonts';
export * from './motion';
export * from './shapes';
export * from './spacing';
