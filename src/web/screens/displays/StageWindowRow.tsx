import { AppWindow, CircleAlert, CircleCheck } from 'lucide-react'
import { useState, type ReactNode } from 'react'
import { translatePairingError } from '../../../client/displays/pair-embedded-display'
import { useAsyncTask } from '../../../client/forms/useAsyncTask'
import { useTranslate } from '../../../client/i18n/useTranslate'
import { useClient } from '../../../client/useClient'
import { Banner } from '../../ui/Banner'
import { ButtonRow, SettingsDetail } from '../../ui/SettingsCard'
import { pairStageWindow, showStageWindow } from './stage-window'

interface StageWindowRowProps {
  roomId: string
  canAddDisplay: boolean
}

export function StageWindowRow({ roomId, canAddDisplay }: StageWindowRowProps): ReactNode {
  const { connection, languages } = useClient()
  const translate = useTranslate()
  const [outcome, setOutcome] = useState<'opened' | 'blocked' | null>(null)
  const { runTask, isPending, error } = useAsyncTask(async () => {
    const stageWindow = showStageWindow(languages.i18n.language)
    setOutcome(stageWindow ? null : 'blocked')
    if (stageWindow && (await pairStageWindow(connection, roomId, stageWindow)))
      setOutcome('opened')
  })

  const message = error
    ? translatePairingError(translate, error)
    : outcome && translate(`screens.window.${outcome}`)
  const isOpened = outcome === 'opened'
  return (
    <>
      <ButtonRow
        icon={AppWindow}
        label={translate('screens.window.label')}
        description={translate(isPending ? 'screens.window.opening' : 'screens.window.description')}
        disabled={!canAddDisplay}
        onClick={() => void runTask()}
      />
      {message && (
        <SettingsDetail>
          <Banner
            tone={isOpened ? 'success' : 'warning'}
            icon={isOpened ? CircleCheck : CircleAlert}
            message={message}
          />
        </SettingsDetail>
      )}
    </>
  )
}
