/** One thing that an import tells the office, in each of the console's languages. */
export interface Wording {
  en: string;
  es: string;
}

/** A list of wordings, of which some take values. */
export type Wordings = Record<string, Wording | ((...values: never[]) => Wording)>;

/** As a reply carries it: the contract's `message` is the English. */
export const toMessage = ({ en, es }: Wording) => ({ message: en, translations: { es } });

const QUOTED_LENGTH = 60;

/** A cell's text as a message shows it. */
export const quoted = (text: string) =>
  JSON.stringify(text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text);
