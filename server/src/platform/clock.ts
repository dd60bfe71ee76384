/** The time that rules follow, in milliseconds. Token lifetimes follow the real clock instead. */
export interface Clock {
  now(): number;
}

export const realClock: Clock = { now: Date.now };
