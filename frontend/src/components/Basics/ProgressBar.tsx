import { Bar } from 'react-native-progress'
import { usePalette } from '../../theme'

/** Only the picture: the text around it tells a screen reader. */
export function ProgressBar({ share }: { share: number }) {
  const { green, divider } = usePalette()
  return (
    <Bar
      aria-hidden
      progress={Math.min(1, share)}
      width={null}
      height={10}
      borderRadius={5}
      borderWidth={0}
      animated={false}
      color={green}
      unfilledColor={divider}
    />
  )
}
