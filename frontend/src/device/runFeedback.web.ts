// A browser tracks only while its page shows, and the page itself says all of this.
export const showRunNotification = async () => {}
export const dismissRunNotification = async () => {}
export const showReminder = async () => {}
export const dismissReminder = async () => {}
export const tapFeedback = () => {}
export const finishFeedback = () => {}
