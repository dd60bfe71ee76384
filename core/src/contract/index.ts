export * from './refusals';
export * from './route';
export * from './values';
