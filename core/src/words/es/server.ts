import type { server as english } from '../en/server'

export const server: typeof english = {
  languageName: 'Español',
  mail: {
    subject: (code) => `${code} es tu código de Relaxed Running`,
    text: (code) =>
      `Tu código de acceso es ${code}. Sirve una vez, durante 10 minutos.\n\nSi no lo has pedido, puedes ignorar este mensaje.`,
  },
  contact: {
    operator: (name) => `Este servicio lo gestiona ${name}, responsable de tus datos.`,
    write: 'Para cualquier duda o petición sobre tus datos, escribe a',
    none: 'Este servidor no tiene dirección de contacto. Pregunta a quien te dio la app.',
  },
  deletion: {
    title: 'Eliminar mis datos',
    paragraphs: [
      'Inicia sesión con tu correo, en la app o en este navegador. Abre Perfil, elige «Eliminar mis datos» y confirma.',
      'Tu cuenta, salidas, rutas, insignias, tu pertenencia a grupos y los grupos que creaste dejan de verse al momento. Se borran en un plazo de 30 días. No se puede deshacer.',
    ],
    open: 'Abrir en este navegador',
  },
  privacy: {
    title: 'Política de privacidad',
    intro:
      'Relaxed Running guarda tus salidas para ti, y a los demás solo les muestra lo que decidas compartir. No tiene publicidad ni analítica, y tus datos no se venden.',
    sections: {
      'En tu teléfono': [
        'La ubicación solo se usa durante una salida que empieces tú, también con la pantalla bloqueada, y se detiene al terminar. Los datos de movimiento cuentan tus pasos. La cámara solo lee códigos de invitación.',
        'Sin cuenta, tus salidas y tu perfil no se envían a nuestro servidor. En un iPhone pueden formar parte de tu propia copia de iCloud.',
        'Tu respuesta sobre tu punto de partida nunca se envía a nuestro servidor.',
      ],
      'Qué guarda el servidor si inicias sesión': [
        'Tu correo electrónico, para enviarte códigos de acceso. Tu nombre visible, las unidades, tu peso si lo indicas, la hora del mensaje diario y los avisos y datos que elijas.',
        'Cada salida que guardes o importes, incluidas las privadas: su ruta completa, horas, zona horaria, distancia, pasos, calorías y nota. También las zonas ocultas en torno a sus extremos, tus insignias, tus grupos con sus retos y los miembros que ocultes.',
        'Se usa para hacer copia de tus salidas, llevarlas a tus otros teléfonos y mantener tus grupos. Viaja cifrado. Quien gestiona el servidor puede leer lo que se guarda en él.',
        'El registro del servidor anota el tipo, la hora y el resultado de cada petición, sin tu correo, nombre ni ubicación. Tu dirección IP se usa un momento, en memoria, para limitar las peticiones repetidas.',
      ],
      'Qué ven otras personas': [
        'Las salidas son privadas salvo que las compartas. Los miembros de tus grupos ven tu nombre visible y un único total conjunto por cada reto.',
        'De una salida que compartas ven tu nombre, el día, tu nota y la forma de la ruta, sin mapa, coordenadas ni escala, y sin los tramos cercanos a donde empezaste y terminaste. No se les muestra su distancia, tiempo ni ritmo.',
        'Quien conozca la zona puede reconocer una forma, y quien observe cómo cambia un total puede deducir más o menos cuánto sumó una salida.',
        'Una imagen que compartas lleva esa misma forma, y la distancia o el tiempo solo si los añades. Un archivo que exportes lleva la ruta completa.',
      ],
      'Otras empresas': [
        'Los mapas son de Apple o Google, que saben qué zona muestra el mapa. Nuestros proveedores de alojamiento y de correo tratan datos por encargo nuestro.',
        'Si tu versión de la app tiene activados los informes de fallos, Sentry recibe el tipo de error, el punto del código donde ocurrió y la versión de la app. No incluyen ubicación, nombre ni correo.',
      ],
      'Conservación y eliminación': [
        'Tus datos se conservan hasta que los elimines. En la app puedes cambiar tu perfil, eliminar cualquier salida y descargar todos tus datos. Si tienes la sesión abierta en más de un teléfono, las zonas ocultas de una salida eliminada se conservan hasta que todos se sincronicen, 30 días como máximo.',
        '«Eliminar mis datos», en Perfil, retira al momento de todas partes tu cuenta, salidas, insignias, tu pertenencia a grupos y los grupos que creaste. Se borran en un plazo de 30 días, también de las copias de seguridad.',
        'Solo quedan identificadores aleatorios de lo eliminado, y su fecha, para que una copia de seguridad no pueda devolverlo. Con el mismo fin, tu teléfono presenta un comprobante al servidor durante 90 días.',
        'Según dónde vivas, también puedes tener derecho a oponerte al uso de tus datos y a reclamar ante una autoridad de protección de datos.',
      ],
    },
  },
}
