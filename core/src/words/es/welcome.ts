export const welcome = {
  title: 'Corre a tu ritmo',
  promise:
    'Un toque para empezar y un mapa al final, sin clasificaciones ni objetivos que cumplir.',
  asGuest: 'Correr sin cuenta',
  asGuestHint:
    'Tus salidas se quedan en este teléfono, y en su copia de seguridad si la hace. Puedes iniciar sesión más tarde.',
  invited: 'Inicia sesión y la invitación te estará esperando.',
  expired: 'Se ha cerrado tu sesión. Tus salidas están a salvo: inicia sesión para verlas.',
  deleted:
    'Tus datos se han quitado de este teléfono, y el servidor los borrará en un plazo de 30 días.',
  kept: {
    body: 'Una cuenta con la sesión cerrada tiene en este teléfono salidas o cambios quizá sin copia. Vuelve a iniciar sesión con ella y se enviarán.',
    erase: 'Borrar de este teléfono',
    eraseTitle: '¿Borrar lo que quedó aquí?',
    eraseBody:
      'La cuenta y su copia de seguridad no cambian. Las salidas y los cambios que solo estén en este teléfono se borrarán para siempre.',
  },
  newerApp: {
    title: 'Hace falta una app más reciente',
    body: 'Tus salidas se guardaron con una versión más reciente de la app. Están a salvo e intactas. Actualiza la app para abrirlas.',
  },
}
