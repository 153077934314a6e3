export const TEST_CAST_APP_ID = '1A2B3C4D'
