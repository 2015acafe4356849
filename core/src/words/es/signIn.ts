export const signIn = {
  title: 'Iniciar sesión',
  intro: 'Te enviaremos un código por correo. No hay contraseña que recordar.',
  email: 'Correo electrónico',
  emailInvalid: 'Aún no parece una dirección de correo.',
  sendCode: 'Enviarme un código',
  haveCode: 'Ya tengo un código',
  mailFailed:
    'El servidor no pudo enviar el correo. Tu conexión está bien: revisa la dirección y vuelve a intentarlo en un momento.',
  code: {
    title: 'Mira tu correo',
    body: 'Hemos enviado un código de seis cifras a {{email}}. Sirve durante 10 minutos.',
    bodyUnsent: 'Si ha llegado un código a {{email}} en los últimos 10 minutos, escríbelo aquí.',
    label: 'Código de seis cifras',
    incomplete: 'Escribe las seis cifras del código.',
    notRecognised: 'Código no reconocido',
    spent: 'Ese código ha caducado, ya se usó o se probó demasiadas veces. Pide uno nuevo.',
    resend: 'Enviar un código nuevo',
    resent: 'Un código nuevo va de camino.',
    otherAddress: 'Usar otra dirección',
  },
  guestRuns: {
    title: '¿Te llevas tus salidas?',
    body_one:
      'Este teléfono tiene {{count}} salida hecha sin cuenta. Si la añades, se guarda como privada.',
    body_other:
      'Este teléfono tiene {{count}} salidas hechas sin cuenta. Si las añades, se guardan como privadas.',
    range: 'Del {{first}} al {{last}}',
    add: 'Añadir a mi cuenta',
    later: 'Ahora no',
    erase: 'Borrar de este teléfono',
    eraseTitle_one: '¿Borrar {{count}} salida?',
    eraseTitle_other: '¿Borrar {{count}} salidas?',
    eraseBody:
      'Se borrará todo lo hecho aquí sin cuenta, y no hay otra copia. No se puede deshacer.',
    eraseConfirm: 'Borrar',
    noRoom:
      'No había espacio para añadirlas todas. Tus salidas están a salvo: libera espacio y vuelve a intentarlo.',
    left_one: 'Este teléfono aún tiene {{count}} salida hecha sin cuenta.',
    left_other: 'Este teléfono aún tiene {{count}} salidas hechas sin cuenta.',
    decide: 'Añadir o borrar',
  },
}
