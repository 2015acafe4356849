export const live = {
  title: 'Your run',
  paused: 'Paused',
  pause: 'Pause',
  resume: 'Resume',
  finish: 'Finish',
  holdToFinish: 'Hold to finish',
  confirmFinish: {
    title: 'Finish this run?',
    body: 'Holding the button finishes a run, so that a pocket cannot. You can also finish here.',
    cancel: 'Carry on',
  },
  timeOnly: 'Show only time',
  showAll: 'Show all figures',
  signal: { good: 'GPS is with you', weak: 'Weak signal', searching: 'Searching for signal' },
  routeSoFar: 'Your route so far',
  routeComing: 'Your route will appear here.',
  sampleNote: 'Sample run, on a made-up route.',
}
