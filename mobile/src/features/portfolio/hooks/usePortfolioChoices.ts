import type { GroupBy, HistoryRange, SortBy } from '@set-tracker/domain'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { deviceStorage } from '@/services/device-storage'
import { forgetWithAccount } from '@/stores/session'

interface PortfolioChoices {
  groupBy: GroupBy
  sortBy: SortBy
  range: HistoryRange
}

/** How the user likes to see the portfolio, remembered on the device. */
export const usePortfolioChoices = create<PortfolioChoices>()(
  persist((): PortfolioChoices => ({ groupBy: 'theme', sortBy: 'value', range: '30d' }), {
    name: 'portfolio-choices',
    version: 1,
    storage: createJSONStorage(() => deviceStorage),
  }),
)
forgetWithAccount(usePortfolioChoices)
