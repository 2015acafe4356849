/** Why a file cannot be imported. The app shows these, or their translations. */
export const GPX_PROBLEMS = {
  tooBig: 'This file is over the limit of 25 MB.',
  notGpx: 'This is not a GPX file in UTF-8. Export the run as GPX and try again.',
  damaged: 'This GPX file is damaged or cut short. Export it again.',
  noTrack: 'This GPX file has no recorded track with positions.',
  noTimes: 'The points in this file have no readable times, so it looks like a planned route.',
  tooManyPoints: 'A run in this file is over the limit of 100,000 points.',
  tooShort: 'The track in this file is under one minute or 50 metres on foot.',
  inFuture: 'A run in this file is dated more than a day in the future.',
}

export class GpxError extends Error {
  constructor(readonly problem: keyof typeof GPX_PROBLEMS) {
    super(GPX_PROBLEMS[problem])
  }
}
