import { setsApi } from '@set-tracker/domain'
import { Refusal } from '../refusal'
import { fakeSet } from '../sets'

export default function setRoutes(backend) {
  backend.sets = [fakeSet()]
  backend.findSet = (setNumber) => {
    const set = backend.sets.find((each) => each.setNumber === setNumber)
    if (!set) throw new Refusal(404, 'That set is not in the catalogue.', 'not_found')
    return set
  }
  backend.serve(setsApi.getSet, ({ params }) => backend.findSet(params.setNumber))
}
