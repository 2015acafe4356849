export const details = {
  open: 'Something looks wrong?',
  title: 'Recording details',
  body: 'This file shows how the phone recorded this run, so that a fault can be found. It goes only where you send it, and cannot be made once you save or discard the run.',
  place: { label: 'Place and date', moved: 'Disguised', real: 'Real' },
  explain: {
    moved:
      'The route is moved to the open sea and turned, and the date is changed. Its shape stays, which someone who knows your streets might recognise.',
    real: 'The file shows where and when you went, including where you started and finished.',
  },
  save: 'Save recording details',
  notKept:
    'None were kept for this run, because the phone was short of space or the app was updated on the way. The run itself is safe.',
}
