// These are counted in each process. The limits on guessing a sign-in code are in the database.

/** Loose, because a whole running club may share one network. */
export const perNetwork = { rateLimit: { max: 600, timeWindow: '1 minute' } }
