export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

/** The clock's time, shifted by `offsetMs`, in the form that the wire and the database share. */
export const instant = (clock: Clock, offsetMs = 0) => new Date(clock.now() + offsetMs).toISOString();
