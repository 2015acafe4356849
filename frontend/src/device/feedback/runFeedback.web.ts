// A browser tracks only while its page shows, and the page itself says all of this.
export const showReminder = async () => {}
export const dismissReminder = async () => {}
export const withdrawNotCounting = async () => {}
export const showNotCounting = async () => {}
export const scheduleNotCounting = async () => {}
export const tapFeedback = () => {}
export const finishFeedback = () => {}
