export const IdCardScreen = () => null;
export const prefetch = (): Promise<unknown> => Promise.resolve();
