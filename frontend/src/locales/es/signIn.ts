export const signIn = {
  title: 'Iniciar sesión',
  intro: 'Te enviaremos un código por correo. No hay contraseña que recordar.',
  email: 'Correo electrónico',
  emailInvalid: 'Aún no parece una dirección de correo.',
  sendCode: 'Enviarme un código',
  code: {
    title: 'Mira tu correo',
    body: 'Hemos enviado un código de seis cifras a {{email}}. Sirve durante 10 minutos.',
    label: 'Código de seis cifras',
    notRecognised: 'Código no reconocido',
    resend: 'Enviar un código nuevo',
    resent: 'Un código nuevo va de camino.',
  },
  keep: {
    title: '¿Te llevas tus salidas?',
    body_one:
      'Este teléfono tiene {{count}} salida hecha sin cuenta. Si la añades, se guarda como privada.',
    body_other:
      'Este teléfono tiene {{count}} salidas hechas sin cuenta. Si las añades, se guardan como privadas.',
    add: 'Añadir a mi cuenta',
    leave: 'Dejar en este teléfono',
  },
}
