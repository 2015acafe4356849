export const run = {
  figures: {
    time: 'Tiempo',
    distance: 'Distancia',
    currentPace: 'Ritmo actual',
    averagePace: 'Ritmo medio',
    calories: 'Calorías (estimadas)',
    steps: 'Pasos',
    none: 'no disponible',
  },
  minutes: '{{minutes}} min',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  describe: 'Mapa de tu ruta: {{distance}} en {{time}}.',
  map: {
    title: 'Tu ruta',
    open: 'Abre el mapa a pantalla completa',
    empty: 'No hay ruta que dibujar',
    north: 'N',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    fit: 'Ver toda la ruta',
    unavailable: 'La ruta tiene copia de seguridad y se verá cuando tengas conexión.',
  },
  summary: {
    title: 'Resumen',
    first: 'Has salido. De eso se trata.',
    warm: {
      a: 'Mira adónde te han llevado tus pies.',
      b: 'Un rato bien aprovechado.',
      c: 'Una línea más en tu propio mapa.',
    },
    discard: 'Descartar',
    confirmDiscard: {
      title: '¿Descartar esta salida?',
      body: 'Su ruta se borrará y no se podrá recuperar.',
    },
  },
  note: { label: 'Nota (opcional)', placeholder: '¿Qué tal te has sentido?' },
  visibility: {
    label: 'Quién puede verla',
    private: 'Privada',
    groups: 'Compartida con mis grupos',
    privateHint:
      'Privada significa que solo la ves tú. Nadie más ve la ruta, la nota ni los datos.',
    groupsHint:
      'Tus grupos ven tu nombre, el día, tu nota y esta parte de la ruta. Suma a sus totales comunes.',
    guestHint:
      'No tienes cuenta, así que nadie la ve. Las salidas que añadas luego a una cuenta empiezan como privadas.',
    preview: 'La ruta tal como la ven los demás, con el inicio y el final ocultos',
    allHidden: 'Esta ruta queda oculta, y la salida cuenta igual.',
    stillShared: 'Tus grupos aún pueden ver esta salida hasta que el cambio llegue al servidor.',
  },
  detail: {
    title: 'Salida',
    saveChanges: 'Guardar cambios',
    export: 'Exportar como GPX',
    exportHint: 'Tu propia copia, con la ruta completa.',
    delete: 'Eliminar salida',
    confirmDelete: {
      title: '¿Eliminar esta salida?',
      body: 'Se borrará con su ruta, aquí y en tu copia de seguridad. Tus insignias se quedan.',
      confirm: 'Eliminar',
    },
  },
  graph: {
    title: 'El ritmo por el camino',
    describe: 'Gráfica del ritmo durante {{time}}, entre {{from}} y {{to}} por {{unit}}.',
    pace: 'min /{{unit}}',
    time: 'minutos',
  },
  share: {
    noRoute:
      'Toda esta ruta queda cerca de donde empiezan o terminan tus salidas, así que la imagen no la muestra.',
    title: 'Compartir como imagen',
    hint: 'La ruta se oculta cerca de donde empiezan y terminan tus salidas, para que la imagen no muestre dónde vives.',
    action: 'Compartir imagen',
    describe: 'Imagen de tu salida del {{day}}: {{distance}} en {{time}}.',
  },
  history: {
    empty: 'Aún no hay salidas.',
    emptyHint: 'Cada una que guardes te esperará aquí con su mapa.',
    waiting: 'Aún sin copia de seguridad',
    refused: 'Sin copia de seguridad',
    refusedToast:
      'El servidor no ha aceptado una salida. Está a salvo en este teléfono, pero sin copia de seguridad.',
    stillShared:
      'Tus grupos aún pueden ver una salida que eliminaste, hasta que el cambio llegue al servidor.',
  },
}
