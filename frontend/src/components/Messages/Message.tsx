import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GAP } from '../../theme'
import { AppText } from '../Basics/AppText'
import { Illustration, type Picture } from '../Illustrations/Illustration'

interface Props {
  picture: Picture
  title: string
  body?: string
  heading?: 1 | 2
  /** What can be done next. */
  children?: ReactNode
}

/** A picture and a few words, for a screen with nothing else to show. */
export function Message({ picture, title, body, heading = 2, children }: Props) {
  return (
    <View style={styles.message}>
      <Illustration picture={picture} height={160} />
      <View style={styles.words}>
        <AppText variant="subtitle" heading={heading} centred>
          {title}
        </AppText>
        {body && (
          <AppText tone="muted" centred>
            {body}
          </AppText>
        )}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  message: { gap: GAP },
  words: { gap: 6, paddingVertical: 8 },
})
