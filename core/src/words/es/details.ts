import type { details as english } from '../en/details'

export const details: typeof english = {
  open: '¿Algo no cuadra?',
  title: 'Detalles del registro',
  body: 'Este archivo muestra cómo registró el teléfono esta salida, para poder encontrar un fallo. Solo va adonde tú lo envíes, y ya no se puede crear cuando guardas o descartas la salida.',
  place: { label: 'Lugar y fecha', moved: 'Camuflados', real: 'Reales' },
  explain: {
    moved:
      'La ruta se traslada a alta mar y se gira, y la fecha se cambia. Conserva su forma, que alguien que conozca tus calles podría reconocer.',
    real: 'El archivo muestra dónde y cuándo saliste, también dónde empezaste y terminaste.',
  },
  save: 'Guardar los detalles',
  notKept:
    'No se guardaron los de esta salida, porque faltaba espacio en el teléfono o la app se actualizó por el camino. La salida está a salvo.',
}
