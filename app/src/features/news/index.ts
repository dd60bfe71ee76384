export const NewsScreen = () => null;
export const NewsItemScreen = () => null;
export const prefetch = (): Promise<unknown> => Promise.resolve();
