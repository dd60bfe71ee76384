export const MapScreen = () => null;
export const prefetch = (): Promise<unknown> => Promise.resolve();
