import { minBy } from 'es-toolkit'
import { QueryTypes, type Sequelize } from 'sequelize'
import type { Video } from '../../../shared/protocol/catalog'
import { truncatePhrase } from './search-document'

/** The sort key of a scan. A scan of `catalog_videos` has an empty `phrase`. */
export interface ScanPosition {
  phrase: string
  rowId: number
}

export const START_POSITION: ScanPosition = { phrase: '', rowId: 0 }

export interface IndexRow extends ScanPosition, Video {
  segments: string
  isDemoted: 0 | 1
}

export interface TermFilter {
  requiredTerms: string[]
  excludedTerm?: string
}

export interface WeightedTerm {
  term: string
  weight: number
}

const VIDEO_COLUMNS = 'rowId, videoId, title, durationSec, thumbUrl, segments, isDemoted'
const MAX_CANDIDATE_COUNT_PER_TERM = 1000

/** Reads `catalog_phrases`, in which the titles that have a term are one range of the primary key. */
export class SearchIndex {
  constructor(private readonly sequelize: Sequelize) {}

  /** Reads the range of `rangeTerm` in key order, and stops at `limit` rows that pass `filter`. */
  scanPhrases(
    rangeTerm: string,
    filter: TermFilter,
    after: ScanPosition,
    limit: number
  ): Promise<IndexRow[]> {
    return this.sequelize.query<IndexRow>(
      `SELECT CONVERT(phrase USING utf8mb4) AS phrase, ${VIDEO_COLUMNS}
       FROM (
         SELECT phrase, rowId FROM catalog_phrases
         WHERE ${this.buildFilterCondition(filter)} AND ${this.buildRangeCondition(rangeTerm)}
           AND (phrase > :phrase OR (phrase = :phrase AND rowId > :rowId))
         ORDER BY phrase, rowId LIMIT :limit
       ) AS matches JOIN catalog_videos USING (rowId)
       ORDER BY matches.phrase, rowId`,
      { replacements: { ...after, limit }, type: QueryTypes.SELECT }
    )
  }

  /** Reads the demoted videos, or all the others, in the order in which they were imported. */
  scanVideos(
    isDemoted: boolean,
    filter: TermFilter,
    after: ScanPosition,
    limit: number
  ): Promise<IndexRow[]> {
    return this.sequelize.query<IndexRow>(
      `SELECT '' AS phrase, ${VIDEO_COLUMNS} FROM catalog_videos
       WHERE isDemoted = :isDemoted AND rowId > :rowId AND title <> ''
         AND ${this.buildFilterCondition(filter)}
       ORDER BY rowId LIMIT :limit`,
      { replacements: { isDemoted, rowId: after.rowId, limit }, type: QueryTypes.SELECT }
    )
  }

  /** Ranks a bounded sample of each range by the summed weights of the terms that a title has. */
  rankCandidates(
    rangeTerms: string[],
    weightedTerms: WeightedTerm[],
    filter: TermFilter,
    limit: number
  ): Promise<IndexRow[]> {
    const score = weightedTerms
      .map(({ term, weight }) => `(${this.buildTermCondition(term)}) * ${weight}`)
      .join(' + ')
    const samples = rangeTerms.map(
      term => `(SELECT rowId, ${score} AS score, LENGTH(searchText) AS textLength
        FROM catalog_phrases
        WHERE ${this.buildRangeCondition(term)} AND ${this.buildFilterCondition(filter)}
        ORDER BY phrase, rowId LIMIT ${MAX_CANDIDATE_COUNT_PER_TERM})`
    )
    return this.sequelize.query<IndexRow>(
      `SELECT '' AS phrase, ${VIDEO_COLUMNS}
       FROM (
         SELECT DISTINCT rowId, score, textLength FROM (${samples.join(' UNION ALL ')}) AS samples
         ORDER BY score DESC, textLength, rowId LIMIT :limit
       ) AS candidates JOIN catalog_videos USING (rowId)
       ORDER BY isDemoted, score DESC, textLength, rowId`,
      { replacements: { limit }, type: QueryTypes.SELECT }
    )
  }

  /** Returns the optimizer's size estimate for each term's range, which takes constant time. */
  async estimateRangeSizes(terms: string[]): Promise<{ term: string; rowCount: number }[]> {
    const selects = terms.map(
      term => `SELECT 1 FROM catalog_phrases WHERE ${this.buildRangeCondition(term)}`
    )
    const plan = await this.sequelize.query<{ rows: string | number | null }>(
      `EXPLAIN FORMAT=TRADITIONAL ${selects.join(' UNION ALL ')}`,
      { type: QueryTypes.SELECT }
    )
    return terms.map((term, index) => ({ term, rowCount: Number(plan[index]?.rows ?? 0) }))
  }

  async findRarestTerm(terms: string[]): Promise<string | undefined> {
    if (terms.length < 2) return terms[0]
    return minBy(await this.estimateRangeSizes(terms), range => range.rowCount)?.term
  }

  /** `term` is normalized text, so it holds no LIKE wildcard. */
  private buildRangeCondition(term: string): string {
    return `phrase LIKE ${this.sequelize.escape(`${truncatePhrase(term)}%`)}`
  }

  private buildTermCondition(term: string): string {
    return `INSTR(searchText, ${this.sequelize.escape(` ${term}`)}) > 0`
  }

  private buildFilterCondition({ requiredTerms, excludedTerm }: TermFilter): string {
    const conditions = requiredTerms.map(term => this.buildTermCondition(term))
    if (excludedTerm) conditions.push(`NOT (${this.buildTermCondition(excludedTerm)})`)
    return conditions.join(' AND ') || 'TRUE'
  }
}
