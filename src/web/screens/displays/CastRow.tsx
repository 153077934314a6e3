import { once } from 'es-toolkit'
import { Cast, CircleAlert } from 'lucide-react'
import type { ReactNode } from 'react'
import { CastController } from '../../../client/cast/cast-controller'
import { useCast } from '../../../client/cast/useCast'
import type { Client } from '../../../client/create-client'
import { useClient } from '../../../client/useClient'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { ButtonRow, SettingsDetail, SettingsRow } from '../../ui/SettingsCard'
import { Spinner } from '../../ui/Spinner'
import { createWebCastSender } from './web-cast-sender'

/** The controller lasts as long as the page, because a Cast session outlives the sheet. */
const getCastController = once((client: Client, castAppId: string) => {
  const controller = new CastController(client, createWebCastSender(castAppId))
  controller.startListening()
  return controller
})

interface CastRowProps {
  castAppId: string
  canAddDisplay: boolean
}

export function CastRow({ castAppId, canAddDisplay }: CastRowProps): ReactNode {
  const { label, description, notice, ...cast } = useCast(getCastController(useClient(), castAppId))
  if (!cast.canShowDialog)
    return <SettingsRow icon={Cast} label={label} description={description} />
  return (
    <>
      <ButtonRow
        icon={Cast}
        label={label}
        description={description}
        badge={cast.isConnecting && <Spinner size={16} />}
        disabled={!canAddDisplay && !cast.hasSession}
        onClick={cast.showDialog}
      />
      {notice && (
        <SettingsDetail>
          <Banner tone="warning" icon={CircleAlert} message={notice.message}>
            {notice.actions.map(action => (
              <Button key={action.label} variant="text" isCompact onClick={action.onSelect}>
                {action.label}
              </Button>
            ))}
          </Banner>
        </SettingsDetail>
      )}
    </>
  )
}
