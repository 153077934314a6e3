export const account = {
  title: 'Account',
  guest: 'Guest on this device',
  signedIn: 'Signed in',
  signInPrompt: 'Sign in to host rooms, keep playlists, or manage or delete your account.',
  displayName: 'Display name',
  changeName: 'Change name',
  nameSaved: 'Name saved',
  language: 'Language',
  deviceLanguage: 'Same as device',
  about: 'About',
  privacy: 'Privacy policy',
  terms: 'Terms of use',
  signOut: 'Sign out',
  signedOut: 'Signed out',
  confirmDeletion: 'Delete',
  subscriptionWarning:
    'Your subscription keeps renewing until you cancel it in the App Store or Google Play.',
  deletion: {
    label: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your playlists and purchase records are deleted, the rooms you host end, and your name is removed from past nights. This cannot be undone.',
    done: 'Account deleted'
  },
  guestDeletion: {
    label: 'Delete guest data',
    title: 'Delete your guest data?',
    message:
      'You leave your rooms, your waiting songs are removed, and your name is removed from past nights. This cannot be undone.',
    done: 'Guest data deleted'
  }
}
