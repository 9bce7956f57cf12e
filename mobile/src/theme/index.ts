export * from './colors';
export * from './navigationTheme';
export * from './opacities';
export * from './paperTheme';
export * from './radii';
export * from './sizes';
export * from './spacing';
export * from './typography';
