export const onboarding = {
  progress: 'Paso {{step}} de {{steps}}',
  startingPoint: {
    title: '¿Desde dónde empiezas?',
    body: 'Elige y verás una primera salida a tu medida. Tu respuesta se queda en el teléfono.',
    new: { title: 'Empiezo a correr', body: 'O hace tanto que parece la primera vez.' },
    returning: {
      title: 'Estoy volviendo',
      body: 'Tras un descanso, una lesión o un invierno largo.',
    },
    calmer: { title: 'Busco algo más tranquilo', body: 'Ya corres y te gustaría menos ruido.' },
  },
  firstOuting: {
    new: {
      title: 'Una primera salida',
      body: 'Bastan unos 20 minutos, dos o tres veces por semana.',
      steps: [
        'Camina unos minutos.',
        'Trota unos pasos, si quieres.',
        'Vuelve a casa aún con ganas.',
        'Mira tu ruta en un mapa.',
      ],
    },
    returning: {
      title: 'Una vuelta suave',
      body: 'Basta con caminar, tantas semanas como quieras.',
      steps: [
        'Sal caminando con calma.',
        'Descansa cuando quieras.',
        'Vuelve a casa antes de cansarte.',
        'Mira tu ruta en un mapa.',
      ],
    },
    calmer: {
      title: 'Correr sin ruido',
      body: 'Nada habla si tú no lo pides.',
      steps: [
        'Camina un poco y mira alrededor.',
        'Trota a tu aire, sin ritmo que seguir.',
        'Vuelve a casa cuando quieras.',
        'Mira tu ruta en un mapa.',
      ],
    },
    withCues: 'Con avisos',
    cuesHint: 'Una voz te dice cuándo: {{turns}}.',
    walkingHint: 'Una voz te acompaña, y nunca te pide trotar.',
    silentHint: 'Sin voz ni vibración. Puedes cambiarlo en Inicio.',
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
