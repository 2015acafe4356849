// A browser tracks only while its page shows, and the page itself says all of this.
export const showRunNotice = async () => {}
export const clearRunNotices = async () => {}
export const remindToResume = () => {}
export const tapFeedback = () => {}
export const finishFeedback = () => {}
