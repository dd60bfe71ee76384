export const SettingsScreen = () => null;
export const prefetch = (): Promise<unknown> => Promise.resolve();
