export const HomeScreen = () => null;
export const prefetch = (): Promise<unknown> => Promise.resolve();
