export const sync = {
  restore: {
    started: 'Recuperando tus salidas…',
    progress_one: 'Recuperando tus salidas. Ya hay {{count}} aquí.',
    progress_other: 'Recuperando tus salidas. Ya hay {{count}} aquí.',
    unreachable:
      'No se pudo conectar con el servidor, así que puede que falten salidas e insignias. Puedes salir igualmente.',
    full: 'En este teléfono no caben todas tus salidas. Están a salvo en tu cuenta. Libera espacio para recuperar el resto.',
  },
  notice: {
    refused:
      'El servidor no ha aceptado una salida. Está a salvo en este teléfono, pero sin copia de seguridad.',
    noteConflict:
      'Una nota se cambió en dos teléfonos. Se conservan los dos textos: abre la salida para elegir.',
    unreachable: 'No se pudo conectar con el servidor. Las salidas de este teléfono están a salvo.',
    full: 'En este teléfono no caben los últimos cambios. Libera espacio y reinténtalo.',
  },
  note: {
    body: 'Esta nota se cambió en dos teléfonos. La otra versión dice:',
    use: 'Usar esta versión',
    discard: 'Descartar esta versión',
  },
}
