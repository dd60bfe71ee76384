export const TimetableScreen = () => null;
export const prefetch = (): Promise<unknown> => Promise.resolve();
