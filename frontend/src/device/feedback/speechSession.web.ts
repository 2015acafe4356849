// A page cannot change the volume of other apps.
export const lowerOtherAudio = async () => {}
export const restoreOtherAudio = async () => {}
