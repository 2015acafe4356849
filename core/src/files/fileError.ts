/** Why a file, or a run in it, cannot be imported. The app shows these, or their translations. */
export const FILE_PROBLEMS = {
  unknownFormat: 'Not a GPX, TCX, FIT, KML or zip file. GPX, TCX and KML need to be in UTF-8.',
  empty: 'The file is empty. Export or download it again.',
  damaged: 'Damaged or cut short. Export it again.',
  cannotOpen: 'The file could not be opened. Check that it is downloaded and that there is room.',
  noTrack: 'No recorded track with positions, as on a treadmill.',
  noTimes: 'No recorded times, so it looks like a planned route.',
  sameTime: 'The times do not advance from point to point, so the duration is unknown.',
  notActivity: 'A FIT file of settings or health data, with no run in it.',
  tooShort: 'Under one minute or 50 metres on foot.',
  inFuture: 'Dated more than a day in the future.',
  tooManyPoints: 'Over the limit of 100,000 points for a run.',
  tooBig: 'Over the limit of 25 MB for a track file.',
  overloaded: 'Over the limit for what a file of this size may hold, so it is not a recording.',
  archiveTooBig: 'Over the limit of 2 GB for a zip.',
  tooManyFiles: 'Over the limit of 20,000 files in a zip.',
  nestedTooDeep: 'A zip inside too many other zips. Unzip it first.',
  lockedArchive: 'Zipped with a password or an unusual method. Unzip it first.',
  emptyArchive: 'No runs in GPX, TCX, FIT or KML in this zip.',
}

export type FileProblem = keyof typeof FILE_PROBLEMS

export class FileError extends Error {
  constructor(readonly problem: FileProblem) {
    super(FILE_PROBLEMS[problem])
  }
}

/** The libraries throw errors of their own at bytes that make no sense. */
export const problemOf = (error: unknown) =>
  error instanceof FileError ? error.problem : 'damaged'
