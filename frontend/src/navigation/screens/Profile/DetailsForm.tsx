import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { toast } from 'sonner-native'
import { ProfileForm } from '../../../components/Form/ProfileForm'
import { editProfile, profileTextOf, saveRetypedText, useProfile } from '../../../stores/profile'

/** A choice holds at once, as it does everywhere on Profile. Only typing waits for Save. */
export function DetailsForm() {
  const { t } = useTranslation()
  const [saves, setSaves] = useState(0)
  return (
    <ProfileForm
      // Afresh after a save, so that "70,5" is shown as it was understood.
      key={saves}
      initial={profileTextOf(useProfile())}
      submitLabel={t('common.save')}
      onChoose={editProfile}
      onSubmit={(typed) => {
        saveRetypedText(typed)
        setSaves(saves + 1)
        toast(t('common.saved'))
      }}
    />
  )
}
