// A browser tracks only while its page shows, and the page has the same words and buttons.
export const setRunNotification = async () => {}
export const onRunNotificationPress = () => {}
