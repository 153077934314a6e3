import type { ReactElement } from 'react'
import { Address } from '../ui/Address'
import { Frame } from '../ui/Frame'
import { Message } from '../ui/Message'
import { PairCard } from '../ui/PairCard'
import { SoundPrompt } from '../ui/SoundPrompt'
import { useStage } from '../useStage'

export function PairScreen({ pairCode }: { pairCode: string }): ReactElement {
  const { pair } = useStage().messages
  const values = { address: <Address path="/pair" />, button: pair.confirmButton }
  return (
    <Frame footer={<SoundPrompt />}>
      <div className="main-column">
        <h1 className="headline">{pair.title}</h1>
        <ol className="steps">
          {[pair.openStep, pair.scanStep, pair.confirmStep].map((template, index) => (
            <li key={template} className="step">
              <span className="step-number">{index + 1}</span>
              <span className="step-text">
                <Message template={template} values={values} />
              </span>
            </li>
          ))}
        </ol>
      </div>
      <PairCard pairCode={pairCode} size="large" />
    </Frame>
  )
}
