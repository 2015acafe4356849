export const recording = {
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
  tooShort: {
    title: 'Ha sido cortita',
    body: 'Para guardar una salida hacen falta un minuto y 50 metros. No pasa nada: vuelve a empezar cuando quieras.',
  },
  noDistance: {
    title: 'Tu rato ha valido igual',
    body: 'El GPS ha visto menos de 50 metros, así que no hay ruta que guardar. Pasa bajo techo y en la cinta: esta app mide salidas al aire libre.',
  },
  abandoned:
    'Esta salida llevaba seis horas abierta, así que apagamos la ubicación y la terminamos donde te moviste por última vez.',
  wentSilent:
    'No llegó la ubicación durante unos minutos, así que parte de la ruta puede salir discontinua o faltar. El ahorro de energía puede causarlo.',
}
