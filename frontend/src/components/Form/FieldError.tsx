import { AppText } from '../Basics/AppText'

export function FieldError({ error }: { error?: string }) {
  if (!error) return null
  return (
    <AppText role="alert" variant="small" tone="danger">
      {error}
    </AppText>
  )
}
