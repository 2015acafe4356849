export const thoughts = {
  title: 'Para las primeras semanas',
  screen: 'Primeras semanas',
  onProfile: 'Ideas breves, para releer',
  intro:
    'Tras cada una de tus primeras salidas verás una de estas ideas. Quédate con lo que te sirva.',
  dismiss: 'Cerrar este consejo',
  safety: 'Si algo te duele o no va bien, para y consulta a un profesional de la salud.',
  easingIn: {
    new: {
      title: 'Tu primera vez',
      body: 'Sal al aire libre y empieza caminando. Trota solo mientras puedas hablar.',
    },
    returning: {
      title: 'Volver poco a poco',
      body: 'Empieza caminando y hazlo corto. Con caminar todo el rato basta.',
    },
    calmer: {
      title: 'Solo tú y la ruta',
      body: 'Empieza caminando y déjate llevar. Aquí no hay nadie a quien seguir.',
    },
  },
  soreLegs: {
    title: 'Mañana quizá notes las piernas',
    body: 'Mucha gente las nota cargadas un día o dos después de empezar o de volver. Baja las escaleras con calma y repite cuando te apetezca.',
  },
  easyPace: {
    title: 'Más suave de lo que parece',
    body: 'Casi todo el mundo sale con prisa. Prueba un trote tan suave que dé un poco de risa, con aliento de sobra para charlar.',
  },
  restDays: {
    title: 'Descansar también forma parte',
    body: 'Un día libre entre salidas no te quita nada. Disfrútalo, que el camino seguirá ahí.',
  },
  walking: {
    title: 'Caminar no es retroceder',
    body: 'Mucha gente que lleva años corriendo camina en las cuestas, o cuando hay buenas vistas. Todo queda en tu mapa.',
  },
  beingSeen: {
    title: 'Que te vean en la oscuridad',
    body: 'Al amanecer o al anochecer, ponte algo llamativo o lleva una luz. Elige caminos iluminados y deja un oído libre.',
  },
  heavyDays: {
    title: 'Hay días que pesan',
    body: 'El sueño, el tiempo y el día que llevas salen contigo. No dice nada de ti, y volver antes también es una salida.',
  },
  shoes: {
    title: 'Ya tienes lo que hace falta',
    body: 'Basta un calzado cómodo y una capa que puedas quitarte. Quien se cruza contigo suele ir pensando en la cena.',
  },
  yourOwnWay: {
    title: 'Puede quedarse así',
    body: 'Una salida no tiene por qué crecer. La misma vuelta corta, cuando te venga bien, da para muchos años.',
  },
}
