/** The academic portal. */
export const createPortal = (url: string, token?: string) => ({ url, token });

export type Portal = ReturnType<typeof createPortal>;
