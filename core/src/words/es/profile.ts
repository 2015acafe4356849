export const profile = {
  name: {
    label: 'Nombre visible',
    hint: 'Opcional. Solo lo ven los grupos a los que te unas.',
    invisible: 'Usa al menos un carácter que se vea.',
  },
  unsaved: 'Lo que has escrito aún no se ha guardado.',
  units: 'Distancia en',
  weight: {
    label: 'Peso (opcional)',
    unit: 'Peso en',
    hint: 'Solo sirve para estimar calorías. Tus grupos nunca lo ven.',
    invalid: 'Escribe un número entre {{min}} y {{max}} {{unit}}, o déjalo vacío.',
  },
  message: {
    title: 'Mensaje diario',
    on: 'Sí',
    off: 'No',
    time: 'Hora',
    browser: 'La notificación llega en tu teléfono. Aquí, el mensaje está en Inicio.',
  },
  permissions: 'Permisos',
  account: {
    title: 'Cuenta',
    guest:
      'Tus salidas están en este teléfono, y en su propia copia de seguridad si la hace. Inicia sesión para guardarlas en una cuenta y unirte a grupos.',
    signedInAs: 'Sesión iniciada como {{email}}',
  },
  ending: {
    now: 'Enviando tus últimos cambios antes de cerrar la sesión.',
    signOut: 'Tu sesión se cerrará cuando guardes o descartes tu salida.',
    expired:
      'Tendrás que volver a iniciar sesión tras esta salida. Está a salvo y puedes guardarla como siempre.',
    deleted:
      'Tu cuenta se ha eliminado. Si guardas esta salida, se queda en este teléfono, sin cuenta.',
  },
  news: {
    deletedRunKept:
      'Tu cuenta se ha eliminado. Lo que guardaste después solo está en este teléfono, sin cuenta.',
    guestDeleted: 'Tus datos se han borrado de este teléfono.',
    notDeleted: 'La petición de eliminar tus datos no se completó. No se ha eliminado nada.',
  },
  about: {
    title: 'Acerca de',
    version: 'Versión {{version}}',
    holds: 'Política de privacidad y contacto',
    privacy: 'Política de privacidad',
    operator: 'Gestionada por {{operator}}',
    write: 'Escribir a {{address}}',
    noContact: 'La dirección de contacto viene del servidor.',
    cannotOpen: 'Ninguna app de este teléfono pudo abrir {{address}}',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    body: 'Las salidas con copia de seguridad se quitan de este teléfono y vuelven cuando inicies sesión. Lo que no se pueda enviar ahora se queda aquí hasta entonces.',
  },
  deletion: {
    action: 'Eliminar mis datos',
    title: '¿Eliminar todos tus datos?',
    body: 'Tu cuenta, salidas, insignias y los grupos que creaste se borrarán en un plazo de 30 días. No se puede deshacer.',
    guestBody:
      'Tus salidas, insignias y perfil se borrarán de este teléfono. No se puede deshacer.',
    confirm: 'Eliminarlo todo',
    downloading: 'Deja que termine la descarga, o cancélala, antes de eliminar.',
    unconfirmed:
      'No llegó respuesta, así que aún no sabemos si tus datos se eliminaron. La app lo averiguará en cuanto conecte con el servidor, y conservará las salidas que guardes mientras tanto.',
    offline:
      'Para eliminar hace falta el servidor, y no se pudo conectar. No se ha eliminado nada.',
  },
}
