/** The web build talks only to the server that it came from. */
export const buildSettings = () => ({ apiUrl: window.location.origin })
