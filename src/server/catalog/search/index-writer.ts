import type { Sequelize, Transaction } from 'sequelize'
import { listPhrases, type SearchDocument } from './search-document'

type IndexedVideo = SearchDocument & { rowId: number }

export async function deletePhrases(
  sequelize: Sequelize,
  videos: IndexedVideo[],
  transaction: Transaction
): Promise<void> {
  for (const { rowId, segments } of videos) {
    await sequelize
      .getQueryInterface()
      .bulkDelete('catalog_phrases', { rowId, phrase: listPhrases(segments) }, { transaction })
  }
}

export async function insertPhrases(
  sequelize: Sequelize,
  videos: IndexedVideo[],
  transaction: Transaction
): Promise<void> {
  const rows = videos.flatMap(({ rowId, segments, searchText }) =>
    listPhrases(segments).map(phrase => [phrase, rowId, searchText])
  )
  if (rows.length === 0) return
  await sequelize.query('INSERT INTO catalog_phrases (phrase, rowId, searchText) VALUES :rows', {
    replacements: { rows },
    transaction
  })
}
