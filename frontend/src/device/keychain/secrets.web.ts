// A browser has no keychain. The server's content policy keeps other scripts off the page.
const KEY = 'tokens'

export const readSecret = async () => localStorage.getItem(KEY)
export const writeSecret = async (value: string) => localStorage.setItem(KEY, value)
export const removeSecret = async () => localStorage.removeItem(KEY)
