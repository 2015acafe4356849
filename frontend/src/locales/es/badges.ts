export const badges = {
  intro: 'Las insignias premian salir. Una vez tuyas, lo son para siempre.',
  earned: 'Conseguida',
  celebrate: 'Una insignia nueva',
  thanks: 'Qué bien',
  title: {
    firstRun: 'Primera salida',
    threeInAWeek: 'Tres en una semana',
    fourWeeks: 'Cuatro semanas seguidas',
    fiftyKm: 'Cincuenta kilómetros',
  },
  progress: {
    firstRun: '{{done}}/{{of}} salida',
    weeklyRuns: '{{done}}/{{of}} salidas esta semana',
    weekStreak: '{{done}}/{{of}} semanas',
    totalKm: '{{done}}/{{of}} {{unit}} en total',
  },
}
