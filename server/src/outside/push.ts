/** The students' ID app. */
export const createPush = (url: string, token?: string) => ({ url, token });

export type Push = ReturnType<typeof createPush>;
