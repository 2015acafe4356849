export const trim = {
  keepAll: 'Dejarla sin recortar',
  title: 'Recortar la salida',
  body: 'Desliza hasta donde empezaste y terminaste de verdad. Las flechas mueven unos pocos pasos.',
  position: '{{time}}, a {{distance}}',
  start: {
    title: 'Inicio',
    slider: 'Dónde empieza la salida',
    earlier: 'Empezar un poco antes',
    later: 'Empezar un poco después',
  },
  end: {
    title: 'Final',
    slider: 'Dónde termina la salida',
    earlier: 'Terminar un poco antes',
    later: 'Terminar un poco después',
  },
  action: 'Recortar',
  confirm: {
    title: '¿Recortar esta salida?',
    body: 'Quedará en {{distance}} y {{time}}, y los pasos mostrarán un guion. El resto no se podrá recuperar.',
  },
}
