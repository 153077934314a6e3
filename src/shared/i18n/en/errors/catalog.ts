export const catalogErrors = {
  invalidSearchQuery: 'Search with {{min}} to {{max}} characters',
  searchUnavailable: 'Search is unavailable right now',
  invalidVideoLink: 'This link does not lead to a YouTube video',
  videoNotFound: 'This video is private, removed or does not exist',
  videoNotEmbeddable: 'The owner of this video does not let it play outside YouTube',
  videoIsLive: 'Live and upcoming streams cannot be queued',
  videoAgeRestricted: 'This video is age-restricted and plays only on YouTube',
  youtubeQuotaExceeded:
    'YouTube’s limit for today is used up. You can still search the songs in the catalogue.',
  liveSearchLimitReached:
    'You have used your {{limit}} YouTube searches for today. You can still search the songs in the catalogue.'
}
