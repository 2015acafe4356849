export const files = {
  import: 'Importar de un archivo GPX',
  added_one: '{{count}} salida añadida, como privada.',
  added_other: '{{count}} salidas añadidas, como privadas.',
  alreadySaved_one: '{{count}} salida ya estaba aquí.',
  alreadySaved_other: '{{count}} salidas ya estaban aquí.',
  skippedPoints_one: '{{count}} punto no tenía hora o posición y se ha omitido.',
  skippedPoints_other: '{{count}} puntos no tenían hora o posición y se han omitido.',
  shortRuns_one: '{{count}} recorrido era demasiado corto para guardarlo.',
  shortRuns_other: '{{count}} recorridos eran demasiado cortos para guardarlos.',
  problem: {
    tooBig: 'Este archivo supera el límite de 25 MB.',
    notGpx: 'No es un archivo GPX en UTF-8. Exporta la salida como GPX y reinténtalo.',
    damaged: 'Este archivo GPX está dañado o incompleto. Vuelve a exportarlo.',
    noTrack: 'Este archivo GPX no tiene ningún recorrido con posiciones.',
    noTimes:
      'Los puntos de este archivo no tienen horas legibles, así que parece una ruta planificada.',
    tooManyPoints: 'Una salida de este archivo supera el límite de 100 000 puntos.',
    tooShort: 'El recorrido de este archivo no llega a un minuto o a 50 metros a pie.',
    inFuture: 'Una salida de este archivo tiene fecha de dentro de más de un día.',
  },
}
