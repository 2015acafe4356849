import type { Visit } from './visit'

export async function visitSignIn({ phone, words, arrive, email }: Visit) {
  const { signIn, welcome } = words
  const { page, tap, field } = phone
  await page.goto('/')
  await arrive('welcome', welcome.title)
  await field(signIn.email).fill(email)
  await tap(signIn.sendCode)
  await arrive('code', signIn.code.resend)
  await field(signIn.code.label).fill('123456')
}
