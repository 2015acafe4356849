export const sync = {
  restore: {
    started: 'Recuperando tus salidas…',
    progress_one: 'Recuperando tus salidas. Ya hay {{count}} aquí.',
    progress_other: 'Recuperando tus salidas. Ya hay {{count}} aquí.',
    unreachable:
      'No se pudo conectar con el servidor, así que puede que falten salidas e insignias. Puedes salir igualmente.',
    full: 'En este teléfono no caben todas tus salidas. Están a salvo en tu cuenta. Libera espacio para recuperar el resto.',
    failed: 'Algo falló en la app al recuperar tus salidas. Están a salvo en tu cuenta.',
  },
  notice: {
    refused:
      'El servidor no ha aceptado una salida. Está a salvo en este teléfono, pero sin copia de seguridad.',
    noteConflict:
      'Una nota se cambió en dos teléfonos. Se conservan las dos versiones: abre la salida para elegir.',
    accountFull:
      'En tu cuenta no caben más salidas. Están a salvo en este teléfono, pero sin copia de seguridad.',
    alreadyInAccount:
      'Tu cuenta ya tenía algunas de esas salidas, así que no se han añadido dos veces.',
    failed:
      'Algo falló en la app y la copia no se completó. Las salidas de este teléfono están a salvo.',
    unreachable: 'No se pudo conectar con el servidor. Las salidas de este teléfono están a salvo.',
    full: 'En este teléfono no caben los últimos cambios. Libera espacio y reinténtalo.',
  },
  note: {
    body: 'Esta nota se cambió en dos teléfonos. La otra versión dice:',
    use: 'Usar esta versión',
    discard: 'Descartar esta versión',
    keptAtSignOut:
      'Todo tiene copia de seguridad. Una nota se cambió en dos teléfonos y su otra versión espera en este: vuelve a iniciar sesión para elegir.',
  },
  clearedNote: {
    body: 'Esta nota se cambió en un teléfono y se borró en otro.',
    use: 'Borrar la nota',
    discard: 'Conservar la nota',
  },
  backup: {
    run: 'Aún sin copia de seguridad.',
    changes: 'Tu último cambio aún no tiene copia de seguridad.',
    waiting: 'Está a salvo en este teléfono y se enviará cuando haya conexión con el servidor.',
    refused: 'El servidor rechazó el envío. Está a salvo en este teléfono.',
    accountFull:
      'Tu cuenta está llena. Está a salvo en este teléfono, y borrar salidas antiguas le hace sitio.',
    noRoute: 'Su ruta no está en este teléfono. Abre la app en un teléfono que la tenga.',
  },
}
