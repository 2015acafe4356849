export const live = {
  title: 'Tu salida',
  paused: 'En pausa',
  pause: 'Pausar',
  resume: 'Reanudar',
  finish: 'Terminar',
  holdToFinish: 'Mantén para terminar',
  confirmFinish: {
    title: '¿Terminar esta salida?',
    body: 'El botón se mantiene pulsado para que el bolsillo no termine la salida. También puedes terminar aquí.',
    cancel: 'Seguir',
  },
  timeOnly: 'Ver solo el tiempo',
  showAll: 'Ver todos los datos',
  signal: { good: 'GPS listo', weak: 'Señal débil', searching: 'Buscando señal' },
  routeSoFar: 'Tu ruta hasta ahora',
  routeComing: 'Tu ruta aparecerá aquí.',
  sampleNote: 'Salida de ejemplo, con una ruta inventada.',
}
