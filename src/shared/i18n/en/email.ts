export const email = {
  subject: 'Sign in to Songround',
  instruction: 'Open this link on the device where you want to sign in as {{email}}.',
  button: 'Sign in',
  expiry: 'The link works once and expires in {{minutes}} minutes.',
  unrequested: 'If you did not ask for it, you can ignore this email.'
}
