export const EventsScreen = () => null;
export const EventScreen = () => null;
export const prefetch = (): Promise<unknown> => Promise.resolve();
