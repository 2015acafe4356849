/** Feedback that fails, say for want of permission, must never get in the way of the run. */
export const quietly = (feedback: Promise<unknown>) =>
  feedback.then(
    () => {},
    () => {},
  )
