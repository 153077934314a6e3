import { catalogErrors as english } from '../../en/errors/catalog'

export const catalogErrors: typeof english = english
