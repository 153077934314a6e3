export const catalogErrors = {
  invalidSearchQuery: 'Search with {{min}} to {{max}} characters',
  searchUnavailable: 'Search is unavailable right now',
  videoNotFound: 'This video is private, removed or does not exist'
}
