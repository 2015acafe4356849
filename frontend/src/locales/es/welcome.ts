export const welcome = {
  title: 'Corre a tu ritmo',
  promise:
    'Un toque para empezar y un mapa al final, sin clasificaciones ni objetivos que cumplir.',
  asGuest: 'Correr sin cuenta',
  asGuestHint: 'Tus salidas se quedan en este teléfono. Puedes iniciar sesión más tarde.',
  invited: 'Inicia sesión y tu invitación al grupo te estará esperando.',
  expired: 'Se ha cerrado tu sesión. Tus salidas están a salvo: inicia sesión para verlas.',
  deleted:
    'Tus datos se han quitado de este teléfono, y el servidor los borrará en un plazo de 30 días.',
}
