// Preloaded into a server process: its clock stands at the time that the test wrote to CLOCK_FILE.
import { readFileSync } from 'node:fs'

Date.now = () => Number(readFileSync(process.env.CLOCK_FILE, 'utf8'))
