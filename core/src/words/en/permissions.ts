export const permissions = {
  location: {
    title: 'Location',
    reason: 'Draws your route and measures distance.',
    skipped: 'If you skip it, Start will ask again.',
  },
  backgroundLocation: {
    title: 'Location in the background',
    reason:
      'Lets the app collect location to carry on a run you started, even when the app is closed or not in use.',
    skipped: 'Without it, runs still track with the screen locked.',
  },
  motion: {
    title: 'Motion',
    reason: 'Counts your steps during a run.',
    skipped: 'Without it, steps show a dash.',
  },
  notifications: {
    title: 'Notifications',
    reason:
      'Puts Pause on your lock screen, says if GPS drops out, and brings one kind thought a day.',
    skipped: 'Without them, the thought is still on Home.',
  },
  state: {
    granted: 'On',
    askable: 'Not on yet',
    blocked: 'Off in Settings',
    approximate: 'Approximate only',
    servicesOff: 'Switched off on this phone',
    askedAtStart: 'Your browser will ask when you tap Start',
    notNeeded: 'Not needed on iPhone',
    unavailable: 'Not available on this phone',
  },
  notNeeded:
    'Runs track with the screen locked without it. We do not ask for “Always”, so that GPS can never run once the app is closed.',
  locationFirst: 'Comes after location',
  setUp: 'Set up',
  help: {
    screen: 'Location',
    title: 'A run needs your location',
    askable: 'Location is what draws your route. It is used only during a run that you start.',
    blocked: 'Location is not allowed for this app. Allow it in Settings, then come back here.',
    approximate:
      'Location is set to approximate, which cannot draw a route. Turn on precise location in Settings.',
    servicesOff:
      'Location is switched off on this phone. Switch it on in Settings, then come back here.',
    stillOff: 'Location is still not available. Settings has the switch.',
    readyTitle: 'Location is ready',
    ready: 'Start whenever you like.',
  },
  browser: {
    title: 'In your browser',
    body: 'Select the icon to the left of the address bar and allow Location for this site. Then try again.',
  },
  battery: {
    body: 'Some phones stop GPS in a pocket to save power. Setting this app to “Unrestricted” or “Don’t optimise” keeps your route whole.',
    action: 'Battery settings',
  },
}
