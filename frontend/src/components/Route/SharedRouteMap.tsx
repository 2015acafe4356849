import { drawSharedRoute } from '@relaxed/core/route/drawing'
import type { Place } from '@relaxed/core/track'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { RouteMap } from './RouteMap'

/** A route as other people see it, in the feed and in the runner's own preview alike. */
export function SharedRouteMap({ route, label }: { route: Place[][]; label: string }) {
  const { t } = useTranslation()
  const drawing = useMemo(() => drawSharedRoute(route), [route])
  return (
    <RouteMap
      drawing={drawing}
      label={label}
      emptyLabel={t('run.visibility.allHidden')}
      style={route.length ? styles.map : styles.hidden}
    />
  )
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: 10 },
  hidden: { minHeight: 80, borderRadius: 10 },
})
