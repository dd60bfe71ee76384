export const LinksScreen = () => null;
export const prefetch = (): Promise<unknown> => Promise.resolve();
