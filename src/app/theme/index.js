export * from './deviceColors';
export * from './ThemeProvider';
export * from './tokens';
