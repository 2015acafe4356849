import { useNavigation } from '@react-navigation/native'
import { useLayoutEffect } from 'react'
import { usePalette } from '../../theme'

/** Gives the header the colour of the map under it, so that the map seems to run on. */
export function useMapHeader() {
  const navigation = useNavigation()
  const { mapGround, ground } = usePalette()
  useLayoutEffect(() => {
    navigation.setOptions({ headerStyle: { backgroundColor: mapGround } })
    return () => navigation.setOptions({ headerStyle: { backgroundColor: ground } })
  }, [navigation, mapGround, ground])
}
