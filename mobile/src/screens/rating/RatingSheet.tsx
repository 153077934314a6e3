import { useEffect, type ReactElement } from 'react'
import { useTranslate } from '../../../../src/client/i18n/useTranslate'
import { useRatingSheet } from '../../../../src/client/rating/useRatingSheet'
import type { RootScreenProps } from '../../navigation/routes'
import { useAutoClose } from '../../navigation/useCloseRoute'
import { Sheet } from '../../ui/Sheet'
import { RatingForm } from './RatingForm'

export function RatingSheet({ navigation }: RootScreenProps<'Rating'>): ReactElement {
  const translate = useTranslate()
  const { isOpen, dismissSheet } = useRatingSheet()
  useAutoClose(!isOpen)
  useEffect(() => navigation.addListener('beforeRemove', dismissSheet), [navigation, dismissSheet])
  return (
    <Sheet title={translate('room.rating.title')}>
      <RatingForm />
    </Sheet>
  )
}
