export const premium = {
  title: 'Upgrade',
  headline: 'Songround Premium',
  description: 'Bigger parties, longer playlists and a score after every song.',
  feature: 'Feature',
  free: 'Free',
  included: 'Yes',
  excluded: 'No',
  unlimited: 'No limit',
  features: {
    memberCount: 'People in a room',
    playlistCount: 'Playlists',
    songCount: 'Songs in a playlist',
    scoring: 'Scores and star ratings',
    moveToTop: 'Move a song to the top'
  },
  status: {
    free: 'You are on the free plan',
    active: 'You have Premium',
    yearly: 'You have Premium until {{date}}',
    lifetime: 'You have Premium for life'
  },
  stores: {
    apple: 'App Store',
    google: 'Google Play'
  },
  offers: {
    yearly: {
      label: 'Yearly',
      price: '{{price}} a year',
      buy: 'Subscribe',
      terms:
        'Charged to your {{store}} account. Renews every year unless you cancel there at least 24 hours before.'
    },
    lifetime: {
      label: 'Lifetime',
      price: '{{price}} once',
      buy: 'Buy lifetime',
      terms: 'Charged once to your {{store}} account. Nothing renews.'
    }
  },
  subscriberTerms:
    'Buying lifetime does not stop your subscription. Cancel it in your {{store}} account.',
  manageSubscription: 'Manage subscription',
  restore: 'Restore purchases',
  signInPrompt: 'Premium belongs to your account, so sign in to buy or restore it.',
  webNote:
    'Premium is bought in the Songround phone app. It follows your account, so sign in there with the same email address and it works here too.',
  activated: 'Premium is on',
  restored: 'Purchases restored',
  nothingToRestore: 'This store account has no active Premium purchase.',
  storeUnreachable: 'The store did not answer. Check that you are signed in to it, then try again.',
  purchaseFailed:
    'The store could not complete the purchase. If you were charged, use Restore purchases.',
  verificationSlow:
    'Confirming your purchase is taking longer than usual. If Premium does not turn on, use Restore purchases.',
  verificationFailed:
    'We could not confirm your purchase yet. Use Restore purchases to try again; you will not pay twice.'
}
