import { accountErrors } from './accounts'
import { catalogErrors } from './catalog'
import { generalErrors } from './general'
import { roomErrors } from './rooms'

export const errors = { ...generalErrors, ...roomErrors, ...catalogErrors, ...accountErrors }
