export const leftOut = {
  left: {
    ride: 'Left out: what looked like a ride, for {{time}}.',
    rest: 'Left out: what looked like a rest, for {{time}}.',
  },
  counted: {
    ride: 'Counted: what looked like a ride, for {{time}}.',
    rest: 'Counted: what looked like a rest, for {{time}}.',
  },
  countIt: 'Count it',
  leaveIt: 'Leave it out',
  several_one: 'One ride or rest is left out, in grey.',
  several_other: '{{count}} rides or rests are left out, in grey.',
  allCounted: 'Everything is counted.',
  countAll: 'Count all',
  leaveAll: 'Leave them out',
  countToSave: 'If you were on foot, count it to save this run.',
  endedBefore: {
    ride: 'Ended where you stopped, {{time}} earlier, before a ride.',
    rest: 'Ended where you stopped, before a rest of {{time}}.',
    silence: 'Ended where the signal did, {{time}} earlier.',
  },
  keptWhole: 'It runs until you pressed Finish.',
  keepWhole: 'Keep it whole',
  endEarly: 'End where I stopped',
}
