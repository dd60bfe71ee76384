export * from './blockState';
export * from './codes';
export * from './marks';
export * from './roster';
export * from './routes';
export * from './schemas';
