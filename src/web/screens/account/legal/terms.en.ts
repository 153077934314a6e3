import { YOUTUBE_TERMS_URL, type LegalDocument } from './legal-document'

export const englishTerms: LegalDocument = {
  sections: [
    {
      title: 'Using Songround',
      paragraphs: [
        'Songround keeps a shared karaoke queue and plays it on your screens. By using it you agree to these terms and to the privacy policy.'
      ],
      links: [{ label: 'Privacy policy', url: '/privacy' }]
    },
    {
      title: 'Videos',
      paragraphs: [
        'Videos come from YouTube and play in its embedded player. By using Songround you agree to be bound by the YouTube Terms of Service.',
        'We do not own, store or download videos. They may carry YouTube’s adverts or become unavailable at any time. If you play them in public or in a business, the licences are your responsibility.'
      ],
      links: [{ label: 'YouTube Terms of Service', url: YOUTUBE_TERMS_URL }]
    },
    {
      title: 'Names and playlists',
      paragraphs: [
        'Do not use a display name, room name or playlist name that is unlawful, hateful or sexual, or that harasses or impersonates someone. We may remove such content and its account. A host can remove anyone from their room.'
      ]
    },
    {
      title: 'Premium',
      paragraphs: [
        'Premium adds larger rooms, more and longer playlists, scoring and Move to top. Watching videos is free, and Premium does not remove YouTube’s adverts.',
        'You buy it through the App Store or Google Play, which handle payment and refunds. The yearly plan renews until you cancel it there; deleting your account or the app does not cancel it. The lifetime plan is paid once and lasts as long as Songround runs.',
        'A purchase belongs to one Songround account. When Premium ends you keep your playlists, and can add more once you are under the free limits.'
      ]
    },
    {
      title: 'Availability',
      paragraphs: [
        'Songround is provided as it is, and may change or be interrupted. Nothing here limits the rights that consumer law gives you. You can stop using it and delete your account at any time.'
      ]
    }
  ],
  contact: {
    title: 'Contact',
    paragraphs: ['Write to us with a question, or to report a name or a public playlist.']
  }
}
