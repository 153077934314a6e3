import { screen } from '@testing-library/react-native'
import { MAX_DISPLAY_COUNT } from '../../../src/shared/limits'
import { pressButton, server } from '../support/app'
import { answerAlert } from '../support/device'
import { openScreensSheet, waitForSnapshot } from '../support/displays'

async function openSheetWithTwoDisplays() {
  const host = await server.createRoom()
  const tv = await server.pairDisplay(host, { name: 'Samsung TV' })
  const tablet = await server.pairDisplay(host, { kind: 'in-app', name: 'iPad' })
  await openScreensSheet(host)
  return { host, tv, tablet }
}

test('lists each display with its name, kind and state', async () => {
  await openSheetWithTwoDisplays()

  const texts = screen.getAllByText(/^(Samsung TV|TV browser|Sound on|iPad|Phone or tablet|Muted)$/)
  expect(texts.map(text => text.props.children)).toEqual([
    'Samsung TV',
    'Sound on',
    'TV browser',
    'iPad',
    'Muted',
    'Phone or tablet'
  ])
})

test('"Play sound here" makes that display the primary', async () => {
  const { host, tablet } = await openSheetWithTwoDisplays()

  await pressButton('Play sound here')

  await waitForSnapshot(host, { room: { tvDeviceId: tablet.display.id } })
})

test('an offline display cannot take the sound', async () => {
  const { tablet } = await openSheetWithTwoDisplays()

  tablet.disconnect()

  await screen.findByText('Offline')
  expect(screen.queryByText('Play sound here')).toBeNull()
})

test('Disconnect unpairs the display after a confirmation', async () => {
  const host = await server.createRoom()
  await server.pairDisplay(host, { name: 'Samsung TV' })
  await openScreensSheet(host)

  await pressButton('Disconnect')

  expect(await answerAlert('Disconnect')).toEqual({
    title: 'Disconnect Samsung TV?',
    message: 'The song and the queue wait until you add a screen.'
  })
  await waitForSnapshot(host, { displays: [] })
})

test('"Pair a TV" opens Pair TV', async () => {
  await openScreensSheet(await server.createRoom())

  await pressButton(/^Pair a TV/)

  expect(await screen.findByTestId('camera')).toBeOnTheScreen()
})

test('a room at the display limit names it and disables adding', async () => {
  const host = await server.createRoom()
  for (let index = 0; index < MAX_DISPLAY_COUNT; index++) await server.pairDisplay(host)

  await openScreensSheet(host)

  expect(screen.getByText(/^A room has up to 8 screens/)).toBeOnTheScreen()
  expect(screen.getByText('Play on this device')).toBeDisabled()
})
