export const SignInScreen = () => null;
export const prefetch = (): Promise<unknown> => Promise.resolve();
