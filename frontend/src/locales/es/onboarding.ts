export const onboarding = {
  progress: 'Paso {{step}} de {{steps}}',
  startingPoint: {
    title: '¿Desde dónde empiezas?',
    body: 'Esto solo cambia algunas palabras y se queda en tu teléfono. Puedes saltártelo.',
    new: { title: 'Empiezo a correr', body: 'O hace tanto que parece la primera vez.' },
    returning: {
      title: 'Estoy volviendo',
      body: 'Tras un descanso, una lesión o un invierno largo.',
    },
    calmer: { title: 'Busco algo más tranquilo', body: 'Ya corres y te gustaría menos ruido.' },
  },
  about: { title: 'Un poco sobre ti', body: 'Puedes cambiar todo esto más adelante.' },
  ready: {
    title: 'Antes de salir',
    promise:
      'Tu ubicación solo se usa durante una salida que empieces tú, y se detiene al terminar.',
    battery: 'El GPS gasta batería extra durante la salida, así que sal con algo de carga.',
    optional: 'Todo esto puede esperar.',
  },
}
