/** Milliseconds on a clock that nobody can set. It stops while the phone sleeps. */
export const monotonicNow = () => performance.now()
