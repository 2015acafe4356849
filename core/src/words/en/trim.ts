export const trim = {
  keepAll: 'Leave it untrimmed',
  title: 'Trim the run',
  body: 'Slide to where you really started and finished. The arrows move a few steps at a time.',
  position: '{{time}}, at {{distance}}',
  start: {
    title: 'Start',
    slider: 'Where the run starts',
    earlier: 'Start a little earlier',
    later: 'Start a little later',
  },
  end: {
    title: 'End',
    slider: 'Where the run ends',
    earlier: 'End a little earlier',
    later: 'End a little later',
  },
  action: 'Trim',
  confirm: {
    title: 'Trim this run?',
    body: 'It will be {{distance}} in {{time}}, and steps will show a dash. The rest cannot be brought back.',
  },
}
