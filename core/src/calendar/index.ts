export * from './days';
export * from './wallClock';
