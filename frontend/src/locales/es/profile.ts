export const profile = {
  name: {
    label: 'Nombre visible',
    hint: 'Solo lo ven los grupos a los que te unas.',
    invisible: 'Usa al menos un carácter que se vea.',
  },
  unsaved: 'Lo que has escrito aún no se ha guardado.',
  units: 'Distancia en',
  weight: {
    label: 'Peso (opcional)',
    unit: 'Peso en',
    hint: 'Solo sirve para estimar calorías. Nadie más lo ve.',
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
      'Tus salidas solo están en este teléfono. Inicia sesión para tener copia de seguridad y unirte a grupos.',
    signedInAs: 'Sesión iniciada como {{email}}',
    leaving: 'Tu sesión se cerrará cuando guardes o descartes tu salida.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    body: 'Tus salidas estarán aquí cuando vuelvas a iniciar sesión.',
    waiting:
      'Algunos cambios aún no han llegado al servidor. Se quedan en este teléfono y se enviarán cuando vuelvas a iniciar sesión.',
  },
  deletion: {
    action: 'Eliminar mis datos',
    title: '¿Eliminar todos tus datos?',
    body: 'Tu cuenta, salidas, insignias y los grupos que creaste se borrarán en un plazo de 30 días. No se puede deshacer.',
    guestBody:
      'Tus salidas, insignias y perfil se borrarán de este teléfono. No se puede deshacer.',
    confirm: 'Eliminarlo todo',
    offline:
      'Para eliminar hace falta el servidor, y no se pudo conectar. No se ha eliminado nada.',
  },
}
