import { StackActions, useNavigation } from '@react-navigation/native'

/** The moves that follow a reply. Someone who has gone elsewhere meanwhile stays there. */
export function useGroupNavigation() {
  const navigation = useNavigation()
  function ifStillHere(action: Parameters<typeof navigation.dispatch>[0]) {
    if (navigation.isFocused()) navigation.dispatch(action)
  }
  return {
    openGroup: (id: string) => ifStillHere(StackActions.replace('GroupDetail', { id })),
    backToGroup: (id: string) => ifStillHere(StackActions.popTo('GroupDetail', { id })),
    backToList: () => ifStillHere(StackActions.popTo('Tabs', { screen: 'Groups' })),
  }
}
