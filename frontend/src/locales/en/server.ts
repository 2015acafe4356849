/** What the server writes: its e-mail and its pages. */
export const server = {
  mail: {
    subject: (code: string) => `${code} is your Relaxed Running code`,
    text: (code: string) =>
      `Your sign-in code is ${code}. It works once, for 10 minutes.\n\nIf you did not ask for it, you can ignore this message.`,
  },
}
