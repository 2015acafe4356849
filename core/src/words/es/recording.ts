export const recording = {
  notification: {
    title: 'Ubicación activa para tu salida',
    body: 'Se apaga cuando termines.',
  },
  lockScreen: {
    channel: 'La salida en curso',
    going: 'Tu salida está en curso',
    paused: 'Tu salida está en pausa',
    justOut: 'Acabas de salir',
    minutesOut_one: '{{count}} minuto fuera',
    minutesOut_other: '{{count}} minutos fuera',
  },
  reminder: {
    channel: 'Avisos durante una salida',
    resume: {
      title: '¿En marcha otra vez?',
      body: 'Tu salida está en pausa. Reanúdala si quieres que esta parte cuente.',
    },
    noSignal: {
      title: 'Hace un rato que no hay señal GPS',
      body: 'La distancia espera a que vuelva. Tu salida está a salvo. Ayuda el cielo abierto, y también abrir la app.',
    },
    locationOff: {
      title: 'La ubicación está desactivada',
      body: 'La distancia espera a que la actives y abras la app. Tu salida está a salvo.',
    },
    stillOut: {
      title: '¿Sigues fuera?',
      body: 'Tu salida sigue en curso. Si ya has acabado, termínala y acabará donde tú paraste.',
    },
  },
  hint: {
    pocket:
      'Puedes bloquear el teléfono y guardarlo. El GPS gasta batería extra hasta que termines.',
    browser:
      'Un navegador no puede seguir tu ruta con la pantalla bloqueada: deja esta página abierta.',
    lowBattery: 'Queda poca batería y el GPS gasta extra. Tu salida se guarda sobre la marcha.',
    indoors:
      'El GPS ve poco movimiento. Mide salidas al aire libre, y no una cinta. Las vueltas a un espacio pequeño se pueden contar al final.',
    silent:
      'Hace un minuto que no llega la ubicación, así que la hemos vuelto a pedir. Tu salida está a salvo, y un hueco a pie cuenta como una línea recta.',
    interrupted:
      'La app estuvo cerrada un rato y tu salida está en pausa donde se quedó. Está a salvo: reanúdala o termínala.',
    storageFull:
      'El teléfono está lleno. La salida sigue, pero libera espacio para poder guardarla.',
    runIsSafe: 'Tu salida está a salvo.',
    sample: 'Es una salida de ejemplo, acelerada y con una ruta inventada.',
  },
  notCounting: {
    poorSignal:
      'La distancia espera a una señal más clara, y entonces un hueco a pie cuenta como una línea recta. El tiempo sigue. El cielo abierto ayuda.',
    ride: 'La distancia espera a que vuelvas a ir a pie. Si no es un viaje, podrás contarlo al terminar.',
  },
  length: {
    km_one: '{{count}} metro',
    km_other: '{{count}} metros',
    mi_one: '{{count}} yarda',
    mi_other: '{{count}} yardas',
  },
  tooShort: {
    title: 'Ha sido cortita',
    body: 'Para guardar una salida hacen falta un minuto y {{least}}, y esta ha sido de {{distance}} en {{time}}. No pasa nada: vuelve a empezar cuando quieras.',
  },
  noDistance: {
    title: 'Tu rato ha valido igual',
    body: 'El GPS ha medido menos de {{least}} a pie, así que no hay ruta que guardar.',
  },
  missedDistance:
    'La señal fue muy débil en una parte, así que puede que no se contara toda la distancia.',
  abandoned:
    'Esta salida llevaba seis horas abierta, así que apagamos la ubicación y la terminamos donde te moviste por última vez.',
  wentSilent:
    'No llegó la ubicación durante unos minutos, así que parte de la ruta puede salir discontinua o no contar. El ahorro de energía puede causarlo.',
}
