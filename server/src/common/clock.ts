/** The source of all time on the server. SQL never calls `now()`. */
export abstract class Clock {
  abstract now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
