import { accountErrors as english } from '../../en/errors/accounts'

export const accountErrors: typeof english = english
