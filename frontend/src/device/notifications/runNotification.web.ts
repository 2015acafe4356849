// A browser tracks only while its page shows, and the page has the same words and buttons.
export const createRunNotification = () => ({ show() {}, onPress() {} })
