export const permissions = {
  location: {
    title: 'Ubicación',
    reason: 'Dibuja tu ruta y mide la distancia.',
    skipped: 'Si lo dejas, se te pedirá al empezar.',
  },
  backgroundLocation: {
    title: 'Ubicación en segundo plano',
    reason:
      'Permite que la app recoja tu ubicación para continuar una salida que empezaste, aunque esté cerrada o no la uses.',
    skipped: 'Sin ella, el seguimiento sigue con la pantalla bloqueada.',
  },
  motion: {
    title: 'Movimiento',
    reason: 'Cuenta tus pasos durante la salida.',
    skipped: 'Sin él, los pasos muestran un guion.',
  },
  notifications: {
    title: 'Notificaciones',
    reason:
      'Dejan pausar con la pantalla bloqueada, avisan si falla el GPS y traen una idea amable al día.',
    skipped: 'Sin ellas, la idea sigue en Inicio.',
  },
  state: {
    granted: 'Activado',
    askable: 'Aún sin activar',
    blocked: 'Desactivado en Ajustes',
    approximate: 'Solo aproximada',
    servicesOff: 'Apagada en este teléfono',
    askedAtStart: 'El navegador preguntará al pulsar Empezar',
    notNeeded: 'No hace falta en iPhone',
    unavailable: 'No disponible en este teléfono',
  },
  notNeeded:
    'Las salidas se registran con la pantalla bloqueada sin este permiso. No pedimos «Siempre», para que el GPS nunca funcione con la app cerrada.',
  locationFirst: 'Va después de la ubicación',
  setUp: 'Configurar',
  help: {
    screen: 'Ubicación',
    title: 'Una salida necesita tu ubicación',
    askable:
      'La ubicación es lo que dibuja tu ruta. Solo se usa durante una salida que empieces tú.',
    blocked: 'Esta app no tiene permiso de ubicación. Permítelo en Ajustes y vuelve aquí.',
    approximate:
      'La ubicación es aproximada y así no se puede dibujar una ruta. Activa la ubicación precisa en Ajustes.',
    servicesOff: 'La ubicación está apagada en este teléfono. Enciéndela en Ajustes y vuelve aquí.',
    stillOff: 'La ubicación sigue sin estar disponible. Puedes activarla en Ajustes.',
    readyTitle: 'La ubicación está lista',
    ready: 'Empieza cuando quieras.',
  },
  browser: {
    title: 'En tu navegador',
    body: 'Pulsa el icono a la izquierda de la barra de direcciones y permite la ubicación para este sitio. Luego reinténtalo.',
  },
  battery: {
    body: 'Algunos teléfonos apagan el GPS en el bolsillo para ahorrar. Poner esta app en «Sin restricciones» o «No optimizar» mantiene tu ruta entera.',
    action: 'Ajustes de batería',
  },
}
