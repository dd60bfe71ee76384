export const OutreachScreen = () => null;
export const ActivityScreen = () => null;
export const prefetch = (): Promise<unknown> => Promise.resolve();
