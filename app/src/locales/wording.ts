type SameKeys<English> = {
  [Key in keyof English]: English[Key] extends string ? string : SameKeys<English[Key]>;
};

/** Pairs a feature's two languages. A key missing from the Spanish, or only there, fails the type check. */
export const wording = <const English>(en: English, es: NoInfer<SameKeys<English>>) => ({ en, es });
