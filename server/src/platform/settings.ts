import type { DatabaseMode } from './database/types';

export interface Settings {
  mode: DatabaseMode;
  universityName: string;
  timeZone: string;
  /** The rate, from 0 to 1, below which a student is at risk. */
  minimumAttendance: number;
  tokenSecret: string;
  studentSecret: string;
  /** The origins that an authenticated link may point to. */
  linkOrigins: string[];
  corsOrigins: string[];
  /** Express's `trust proxy`. */
  trustProxy: number | string | false;
}

export const DEFAULT_SETTINGS = {
  timeZone: 'America/Santiago',
  minimumAttendance: 0.75,
  linkOrigins: [],
  corsOrigins: [],
  trustProxy: false,
} satisfies Partial<Settings>;
