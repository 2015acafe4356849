export const trim = {
  keepAll: 'Keep it whole',
  title: 'Trim the end',
  hint: 'For when the run went on after you had stopped.',
  body: 'Slide back to where you really finished.',
  slider: 'Where the run ends',
  action: 'Trim',
  confirm: {
    title: 'Trim this run?',
    body: 'It will be {{distance}} in {{time}}, and steps will show a dash. Once saved, the rest cannot be brought back.',
  },
}
