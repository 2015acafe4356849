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
  notice: {
    title: 'Tu salida está en curso',
    body: 'La ubicación sigue activa hasta que termines.',
  },
  reminder: {
    channel: 'Aviso para reanudar',
    title: '¿En marcha otra vez?',
    body: 'Tu salida está en pausa. Reanúdala si quieres que esta parte cuente.',
  },
  hint: {
    pocket:
      'Puedes bloquear el teléfono y guardarlo. Al acabar, mantén pulsado el botón de terminar.',
    browser:
      'Un navegador no puede seguir tu ruta con la pantalla bloqueada: deja esta página abierta.',
    battery: 'El GPS gasta batería extra hasta que termines.',
    lowBattery: 'Queda poca batería y el GPS gasta extra. Tu salida se guarda sobre la marcha.',
    indoors: 'Esta app mide salidas al aire libre por GPS, así que una cinta no muestra distancia.',
    silent:
      'Hace un minuto que no llega la ubicación y la hemos vuelto a pedir. Tu salida está a salvo.',
    interrupted:
      'La app estuvo cerrada un rato y tu salida está en pausa donde se quedó. Está a salvo: reanúdala o termínala.',
    storageFull:
      'El teléfono está lleno. La salida sigue, pero libera espacio para poder guardarla.',
    runIsSafe: 'Tu salida está a salvo.',
    sample: 'Es una salida de ejemplo, acelerada y con una ruta inventada.',
  },
  sampleNote: 'Salida de ejemplo, con una ruta inventada.',
}
