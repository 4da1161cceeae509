import { test } from 'vitest'
import { expectDevicesToConverge } from './support/two-devices'

// Each query is a round trip on PostgreSQL, where the full count would double the suite's time.
const HISTORIES = process.env.TEST_DATABASE_URL ? 250 : 1000

test(`two devices converge on the last write in ${HISTORIES} random histories`, () =>
  expectDevicesToConverge(HISTORIES))
