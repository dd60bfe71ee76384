export const NotifyScreen = () => null;
export const prefetch = (): Promise<unknown> => Promise.resolve();
