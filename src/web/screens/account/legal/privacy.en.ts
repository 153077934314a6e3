import { GOOGLE_PRIVACY_URL, YOUTUBE_TERMS_URL, type LegalDocument } from './legal-document'

export const englishPrivacyPolicy: LegalDocument = {
  sections: [
    {
      title: 'What we store',
      paragraphs: [
        'For everyone: your display name, a random id, when it was created and the day you last used Songround.',
        'If you sign in: your email address. With Apple or Google, also the id they give us, and with Apple a token that we use only to disconnect Songround when you delete your account.',
        'For rooms: the name and settings, who joined and when, the songs each person queued, star ratings, scores and the recap, and the name and type of each paired screen. Room passwords and session tokens are stored only as hashes.',
        'Your playlists, the playlists you follow, and a daily count of your “Search YouTube for more” searches.',
        'If you buy Premium: the store, the product, the store’s transaction id and the expiry date. We never see your payment details.'
      ]
    },
    {
      title: 'What we do not store',
      paragraphs: [
        'No video, audio, location, contacts or search history. The camera only reads QR codes, on your device. Your IP address is held for up to an hour to limit abuse. Songround itself has no adverts or analytics, and we do not sell your data.'
      ]
    },
    {
      title: 'On your device',
      paragraphs: [
        'The app or browser keeps your session token, your name and plan, your language and your recent rooms. Songround sets no cookies.'
      ]
    },
    {
      title: 'What other people see',
      paragraphs: [
        'People in your room see your name, your songs and your scores, on their phones and on the TV. They never see your email address or the stars you gave. Anyone using Songround can see a playlist you make public, with your name.'
      ]
    },
    {
      title: 'YouTube',
      paragraphs: [
        'Songround uses YouTube API Services to find songs, and YouTube’s embedded player to play them. We keep each video’s id, title, length and thumbnail address, and refresh or remove them within 30 days. We have no access to your YouTube account.',
        'When you search YouTube for more or paste a link, our server sends those words or that video id to YouTube without your identity. Thumbnails and videos load directly from YouTube, so Google receives that device’s IP address, and the player may set cookies and show adverts.'
      ],
      links: [
        { label: 'Google Privacy Policy', url: GOOGLE_PRIVACY_URL },
        { label: 'YouTube Terms of Service', url: YOUTUBE_TERMS_URL }
      ]
    },
    {
      title: 'Other services',
      paragraphs: [
        'Our mail provider receives your email address to deliver sign-in links. Apple or Google receives your random id with a purchase.',
        'On Android, Google ML Kit reads QR codes on your device. It sends Google no pictures, but it does send usage measurements with the device model and an installation id. Google Cast may send similar measurements.',
        'When the phone app has an error, it may send Sentry the error type, where in our code it happened, the app and system versions and the device model. A report holds no name, email address, code or search text.'
      ]
    },
    {
      title: 'Deleting your data',
      paragraphs: [
        'We keep your data until you delete it. A guest’s data is also deleted after two years without use.',
        'Open Account in the app or on this site and choose Delete account, or Delete guest data. This at once deletes your sign-in details, playlists, follows, ratings and purchase records, and ends the rooms you host. Past nights keep their room name, songs and scores, without your name.'
      ],
      links: [{ label: 'Open Account', url: '/account' }]
    }
  ],
  contact: {
    title: 'Contact',
    paragraphs: [
      'Write to us with a question or complaint about privacy, or for a copy of your data.'
    ]
  }
}
