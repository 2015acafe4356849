import { FlatList, type FlatListProps } from 'react-native'

// A browser hides the screen under Run detail, and its rows then measure zero high. A list that
// puts spacers in place of distant rows loses its place by that, so this one keeps every row it had.
export const RunList = <Item,>(props: FlatListProps<Item>) => (
  <FlatList {...props} disableVirtualization />
)
