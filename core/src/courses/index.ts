export * from './rates';
export * from './routes';
export * from './schemas';
export * from './terms';
