export const generalErrors = {
  invalidRequest: 'The request has an invalid value for "{{field}}"',
  requestTooLarge: 'The request is larger than {{limit}} kB',
  notFound: 'Not found',
  unauthorized: 'Your session has ended. Sign in or join again.',
  signInRequired: 'Sign in to do this',
  tooManyRequests: 'Too many requests (limit {{limit}}). Try again in {{retryAfterSec}} s.',
  tooManyAttempts: 'Too many attempts (limit {{limit}}). Try again in {{retryAfterSec}} s.',
  serviceUnavailable: 'The server cannot do this right now. Try again in a moment.',
  internalError: 'Something went wrong. Try again.',
  offline: 'No connection. Check your network and try again.',
  premiumRequired: 'This needs Premium',
  invalidDisplayName: 'Enter a name of {{min}} to {{max}} characters',
  invalidDeviceName: 'Enter a screen name of {{min}} to {{max}} characters'
}
