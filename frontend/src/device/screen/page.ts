// What only a browser page needs. A phone has one copy of the app, and the system knows its language.
export const isOpenElsewhere = (): boolean => false
export const claimPage = () => {}
export const takePageBack = () => {}
export const declareLanguage = (_language: string) => {}
export const ignoreRelease = () => {}
