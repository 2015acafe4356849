export const leftOut = {
  left: {
    ride: 'Sin contar: lo que parecía un viaje de {{time}}.',
    rest: 'Sin contar: lo que parecía un descanso de {{time}}.',
  },
  counted: {
    ride: 'Contado: lo que parecía un viaje de {{time}}.',
    rest: 'Contado: lo que parecía un descanso de {{time}}.',
  },
  countIt: 'Contarlo',
  leaveIt: 'No contarlo',
  several_one: 'Hay un viaje o descanso sin contar, en gris.',
  several_other: 'Hay {{count}} viajes o descansos sin contar, en gris.',
  allCounted: 'Está todo contado.',
  countAll: 'Contar todo',
  leaveAll: 'No contarlos',
  countToSave: 'Si ibas a pie, cuéntalo para guardar esta salida.',
  endedBefore: {
    ride: 'Termina donde paraste, {{time}} antes, sin el viaje.',
    rest: 'Termina donde paraste, sin un descanso de {{time}}.',
    silence: 'Termina donde se fue la señal, {{time}} antes.',
  },
  keptWhole: 'Llega hasta que pulsaste Terminar.',
  keepWhole: 'Dejarla entera',
  endEarly: 'Terminar donde paré',
}
