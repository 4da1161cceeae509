import { bricksetLayout } from './brickset'
import type { Layout } from './layout'
import { minifigValuesLayout, partPricesLayout, pricesLayout } from './own-prices'
import { reviewsLayout, setFactsLayout } from './own-sets'
import { rebrickableLayouts } from './rebrickable'

/** In the order that files are written: sets before whatever refers to them. */
export const LAYOUTS: readonly Layout[] = [
  ...rebrickableLayouts,
  bricksetLayout,
  setFactsLayout,
  pricesLayout,
  reviewsLayout,
  minifigValuesLayout,
  partPricesLayout,
]
