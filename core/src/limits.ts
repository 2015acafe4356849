const MEGABYTE = 1024 * 1024

/** What an integer column holds. */
export const LARGEST_COUNT = 2 ** 31 - 1

/** Text limits count code points. */
export const LIMITS = {
  displayName: 30,
  note: 280,
  groupName: 40,
  challengeTitle: 60,
  pointsPerRun: 100_000,
  requestBytes: 16 * MEGABYTE,
  trackFileBytes: 25 * MEGABYTE,
  archiveBytes: 2048 * MEGABYTE,
  filesPerArchive: 20_000,
  futureStartMs: 24 * 3600_000,
  membersPerGroup: 50,
  groupsPerUser: 100,
  departuresPerUser: 1000,
  openChallengesPerGroup: 20,
  groupChangesPerDay: 5000,
  runsPerAccount: 20_000,
  /** Deleted runs too, since the server keeps their ids. */
  runIdsPerAccount: 100_000,
  bytesPerAccount: 500 * MEGABYTE,
  zonesPerAccount: 5000,
  /** A shared run has one for each feed that shows it, and each challenge that counts it. */
  groupRowsPerAccount: 200_000,
  minWeightKg: 20,
  maxWeightKg: 400,
} as const
