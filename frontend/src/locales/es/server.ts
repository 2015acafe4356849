import type { server as english } from '../en/server'

export const server: typeof english = {
  mail: {
    subject: (code) => `${code} es tu código de Relaxed Running`,
    text: (code) =>
      `Tu código de acceso es ${code}. Sirve una vez, durante 10 minutos.\n\nSi no lo has pedido, puedes ignorar este mensaje.`,
  },
}
