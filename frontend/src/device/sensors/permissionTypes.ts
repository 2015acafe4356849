export type PermissionKind = 'location' | 'backgroundLocation' | 'motion' | 'notifications'

export type PermissionState =
  | 'granted'
  /** The system will show its prompt. */
  | 'askable'
  /** Only Settings can change it now. */
  | 'blocked'
  | 'approximate'
  | 'servicesOff'
  /** A browser can only ask by using location, so it waits for Start. */
  | 'askedAtStart'
  /** The app never asks for it on this system. */
  | 'notNeeded'
  | 'unavailable'

/** The app cannot ask its way out of these. */
export const needsSettings = (state: PermissionState | undefined) =>
  state === 'blocked' || state === 'approximate' || state === 'servicesOff'
