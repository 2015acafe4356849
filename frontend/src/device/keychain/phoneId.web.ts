/** A browser has no store that a copy of its profile would leave behind. */
export const readPhoneId = () => 'browser0'
