import { seedSet } from './seed'
import { testApp } from './test-app'

const SETS = [
  { setNumber: '10300-1', newPrice: 200, usedPrice: 125, retailPrice: 199.99 },
  { setNumber: '75192-1', name: 'Millennium Falcon', year: 2017, retailPrice: 849.99 },
  { setNumber: '6848-1', name: 'Inter-Planetary Shuttle', year: 1988 },
  { setNumber: '6848-2', name: 'Strategic Pursuer', year: 1985 },
  { setNumber: '0011-2', name: '=Town Mini-Figures', year: 1982 },
  { setNumber: '1-1', name: 'Small Doors', year: 1966 },
  { setNumber: '2-1', name: 'Extra Large Tires', year: 1982 },
]

/** A signed-in collector on a small catalogue. `send` posts a file, and `items` reads back. */
export async function spreadsheetApp() {
  const app = await testApp({ RATE_LIMIT: '100000' })
  for (const set of SETS) await seedSet(app.db, set)
  async function collector(email) {
    const user = await app.signIn(email)
    const send = (file, query = {}) =>
      user.post(`/owned-items/import?${new URLSearchParams(query)}`, file, {
        'content-type': 'text/csv',
      })
    const preview = async (file, query) => (await send(file, { preview: true, ...query })).body
    const items = async () => (await user.get('/owned-items')).body.items
    return { ...user, send, preview, items }
  }
  return { ...app, collector, ...(await collector()) }
}
