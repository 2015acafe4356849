import { screenAt, titled } from '../../screenOptions'
import { SignIn } from './SignIn'
import { SignInCode } from './SignInCode'

export const signInScreens = {
  SignIn: screenAt('sign-in', () => SignIn, titled('signIn.title')),
  SignInCode: screenAt('sign-in/code', () => SignInCode, titled('signIn.code.title')),
}
