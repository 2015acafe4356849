/** The web build contacts no tile server, so the grid is all there is. */
export const TileMap = () => null
