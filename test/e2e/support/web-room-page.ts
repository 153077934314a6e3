import { expect, type Page } from '@playwright/test'

/** The web client's Room screen, in English. */
export class RoomPage {
  constructor(readonly page: Page) {}

  /** The room's name and the TV's state. */
  get header() {
    return this.page.getByRole('banner')
  }

  get dock() {
    return this.page.getByRole('region', { name: 'Now playing' })
  }

  get searchField() {
    return this.page.getByRole('searchbox', { name: 'Search songs' })
  }

  /** In playback order. */
  get queuedRows() {
    return this.page.getByRole('list', { name: 'Coming up' }).getByRole('listitem')
  }

  getRows(panelName: 'Queue' | 'Search' | 'Members') {
    return this.page.getByRole('region', { name: panelName }).getByRole('listitem')
  }

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true })
  }

  async openTab(name: 'Queue' | 'Search' | 'Members') {
    await this.page.getByRole('navigation').getByRole('button', { name }).click()
  }

  /** Chooses `name` in the room's menu and returns the sheet of that name. */
  async openSheet(name: 'Invite friends' | 'Screens' | 'Host settings') {
    await this.getButton('Room menu').click()
    await this.page.getByRole('dialog').getByRole('button', { name }).click()
    return this.page.getByRole('dialog', { name })
  }

  /** Chooses `actionLabel` in the menu of the song or member `rowName`. */
  async runRowAction(rowName: string, actionLabel: string) {
    await this.getButton(`Options for ${rowName}`).click()
    await this.page.getByRole('dialog').getByRole('button', { name: actionLabel }).click()
  }

  async answerConfirmation(buttonLabel: string) {
    await this.page.getByRole('alertdialog').getByRole('button', { name: buttonLabel }).click()
  }

  async expectQueueOrder(...videos: { title: string }[]) {
    await expect(this.queuedRows).toContainText(videos.map(video => video.title))
    await expect(this.queuedRows).toHaveCount(videos.length)
  }

  /** Searches for `title` and taps its Add button. */
  async addSong(title: string) {
    await this.openTab('Search')
    await this.searchField.fill(title)
    await this.getButton(`Add ${title}`).click()
  }
}
