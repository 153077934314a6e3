import { roomErrors as english } from '../../en/errors/rooms'

export const roomErrors: typeof english = english
