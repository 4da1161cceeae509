import { test } from 'vitest'
import { expectDevicesToConverge } from './support/two-devices'

test('two devices converge on the last write in 1,000 random histories', () =>
  expectDevicesToConverge(1000))
