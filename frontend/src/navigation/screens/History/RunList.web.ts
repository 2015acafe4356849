// A browser hides the screen under Run detail. FlashList then measures its rows as zero high, and
// loses its place.
export { FlatList as RunList } from 'react-native'
