/** What the server writes: its e-mail and its pages. The policy must stay true to docs/data.md. */
export const server = {
  languageName: 'English',
  mail: {
    subject: (code: string) => `${code} is your Relaxed Running code`,
    text: (code: string) =>
      `Your sign-in code is ${code}. It works once, for 10 minutes.\n\nIf you did not ask for it, you can ignore this message.`,
  },
  contact: {
    operator: (name: string) => `This service is run by ${name}, who is responsible for your data.`,
    write: 'For questions, or any request about your data, write to',
    none: 'This server has no contact address. Ask the person who gave you the app.',
  },
  deletion: {
    title: 'Delete my data',
    paragraphs: [
      'Sign in with your e-mail address, in the app or in this browser. Open Profile, choose “Delete my data” and confirm.',
      'Your account, runs, routes, badges and memberships, and the groups you created, disappear from every view at once. They are erased within 30 days. This cannot be undone.',
    ],
    open: 'Open in this browser',
  },
  privacy: {
    title: 'Privacy policy',
    intro:
      'Relaxed Running keeps your runs for you, and shows others only what you choose to share. It has no advertising and no analytics, and your data is not sold.',
    sections: {
      'On your phone': [
        'Location is used only during a run that you start, also while the screen is locked, and stops when the run ends. Motion data counts your steps. The camera only reads invitation codes.',
        'Without an account, your runs and profile are not sent to our server. On an iPhone they may be part of your own iCloud backup.',
        'Your answer about where you are starting from is never sent to our server.',
      ],
      'What the server keeps if you sign in': [
        'Your e-mail address, to send you sign-in codes. Your display name, units, weight if you give it, daily message time, and your choice of cues and figures.',
        'Every run that you save or import, private ones included: its whole route, times, time zone, distance, steps, calories and note. Also the zones hidden round its ends, your badges, your groups with their challenges, and any members whom you hide.',
        'This is used to back up your runs, bring them to your other phones and run your groups. It is encrypted on its way. Whoever operates the server can read what is stored there.',
        'The server’s log has the kind, time and outcome of each request, without your address, name or location. Your IP address is used briefly, in memory, to limit repeated requests.',
      ],
      'What other people see': [
        'Runs are private unless you share them. Members of your groups see your display name and one combined total for each challenge.',
        'Of a run that you share, they see your name, the day, your note and the shape of the route, with no map, coordinates or scale, and without the parts near where you started and finished. They are not shown its distance, time or pace.',
        'Someone who knows the area may recognise a shape, and someone who watches a total change can work out roughly what one run added.',
        'An image that you share has that same shape, and distance or time only if you add them. A file that you export has the whole route.',
      ],
      'Other companies': [
        'Maps come from Apple or Google, who learn which area the map is showing. The providers of our hosting and e-mail handle data for us.',
        'If crash reports are switched on in your version of the app, Sentry receives the type of an error, where in the code it happened and the app’s version. They hold no location, name or address.',
      ],
      'Keeping and deleting': [
        'Your data is kept until you delete it. In the app you can change your profile, delete any run and download all your data. If you are signed in on more than one phone, the hidden zones of a deleted run stay until each has synced, for 30 days at most.',
        '“Delete my data”, in Profile, removes your account, runs, badges and memberships, and the groups you created, from every view at once. They are erased within 30 days, from backups too.',
        'Only random identifiers of what was deleted, and when, remain, so that a backup cannot bring it back. For 90 days your phone shows the server a receipt for the same purpose.',
        'Depending on where you live, you may also have the right to object to the use of your data, and to complain to a data protection authority.',
      ],
    } as Record<string, string[]>,
  },
}
