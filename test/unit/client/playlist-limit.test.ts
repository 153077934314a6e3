// @vitest-environment jsdom
import { act } from '@testing-library/react'
import { expect, test, vi } from 'vitest'
import { usePlaylists } from '../../../src/client/playlists/usePlaylists'
import { FREE_USER, renderClientHook } from './render-client-hook'

async function renderPlaylists(premium: string, playlistCount: number) {
  const playlists = Array.from({ length: playlistCount }, (_value, index) => ({
    id: `playlist-${index}`,
    ownerId: FREE_USER.id,
    songCount: 0
  }))
  const callbacks = { onOpenNewForm: vi.fn(), onUpgrade: vi.fn() }
  const { result, client } = await renderClientHook(
    () => usePlaylists(callbacks),
    async () => ({ playlists, followedPlaylists: [] })
  )
  await act(() => client.sessions.updateUser({ ...FREE_USER, premium }))
  await expect.poll(() => result.current.ownRows).toHaveLength(playlistCount)
  return { playlists: result.current, client, ...callbacks }
}

test('New opens the form for a Premium user with 5 playlists', async () => {
  const { playlists, onOpenNewForm } = await renderPlaylists('yearly', 5)

  playlists.startNewPlaylist()

  expect(onOpenNewForm).toHaveBeenCalledOnce()
})

test('New at the Premium limit names the limit instead of opening Upgrade', async () => {
  const { playlists, client, onUpgrade } = await renderPlaylists('yearly', 50)

  playlists.startNewPlaylist()

  expect(client.platform.showToast).toHaveBeenCalledWith(
    expect.stringMatching(/all 50 playlists/),
    'error'
  )
  expect(onUpgrade).not.toHaveBeenCalled()
})

test('after a lapse the banner says that the playlists are kept', async () => {
  const { playlists } = await renderPlaylists('none', 7)

  expect(playlists.limitNotice.message).toMatch(/playlists are kept.*fewer than 5/)
})
