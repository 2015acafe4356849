export const trim = {
  keepAll: 'Dejarla entera',
  title: 'Recortar el final',
  hint: 'Para cuando la salida siguió después de que pararas.',
  body: 'Desliza hasta donde terminaste de verdad.',
  slider: 'Dónde termina la salida',
  action: 'Recortar',
  confirm: {
    title: '¿Recortar esta salida?',
    body: 'Quedará en {{distance}} y {{time}}, y los pasos mostrarán un guion. Una vez guardada, el resto no se puede recuperar.',
  },
}
