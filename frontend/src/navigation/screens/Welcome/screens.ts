import { titled } from '../../screenOptions'
import { SignIn } from './SignIn'
import { SignInCode } from './SignInCode'

export const signInScreens = {
  SignIn: { screen: SignIn, options: titled('signIn.title'), linking: 'sign-in' },
  SignInCode: { screen: SignInCode, options: titled('signIn.code.title'), linking: 'sign-in/code' },
}
