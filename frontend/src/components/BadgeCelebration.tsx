/** @deprecated New badges are shown by `NewBadges`. */
export const BadgeCelebration = () => null
