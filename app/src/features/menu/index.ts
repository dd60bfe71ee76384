export const MenuScreen = () => null;
export const prefetch = (): Promise<unknown> => Promise.resolve();
