import { chunk, sortBy } from 'es-toolkit'
import type { Sequelize, Transaction } from 'sequelize'
import { listPhrases, type SearchDocument } from './search-document'

const MAX_INSERT_ROW_COUNT = 5000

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
    listPhrases(segments).map(phrase => ({ phrase, rowId, searchText }))
  )
  // Inserting in key order loads each index page once.
  for (const batch of chunk(sortBy(rows, ['phrase']), MAX_INSERT_ROW_COUNT)) {
    await sequelize.getQueryInterface().bulkInsert('catalog_phrases', batch, { transaction })
  }
}
