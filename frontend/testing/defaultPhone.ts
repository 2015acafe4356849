import { newPhone, switchToPhone } from './phone'

// Imported first, so that the fakes in __mocks__ have a phone to read the language and zone from.
switchToPhone(newPhone())
