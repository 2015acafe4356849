import type { Challenge } from '@relaxed/core/schemas/group'
import { METRES_PER_UNIT } from '@relaxed/core/units'
import { useTranslation } from 'react-i18next'
import { useProfile } from '../../../stores/profile'

/** The reader's unit for a metric, and how many of the API's units make one of it. */
export function useMetricUnit() {
  const { t } = useTranslation()
  const { units } = useProfile()
  return (metric: Challenge['metric']) =>
    metric === 'distance'
      ? { unit: units, perUnit: METRES_PER_UNIT[units] / METRES_PER_UNIT.km }
      : { unit: t(`groups.challenge.unit.${metric}`), perUnit: 1 }
}
