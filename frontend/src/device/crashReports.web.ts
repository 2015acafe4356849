// The web build contacts no host but its own.
export const startCrashReports = () => {}
export const reportCrash = () => {}
