import type { CallApi } from './api-client'
import type { ApiError } from './api-error'
import { checkClock, isSameClock, type Moment, onCurrentClock } from './device-clock'
import {
  appendEdit,
  type Change,
  type Edit,
  nextToSend,
  parkEdit,
  redateEdit,
  toEdit,
  withoutEdit,
} from './edits'
import { emptyQueue, parseQueue, type QueueState } from './queue-state'
import { type Receipt, sendEdit } from './send-edit'

/** What the queue needs from the device, so that it runs unchanged against a real server in tests. */
export interface QueueHost {
  read: () => Promise<string | null>
  write: (text: string) => Promise<void>
  callApi: CallApi
  now: () => Moment
  newId: () => string
  onChange: (edits: Edit[]) => void
  /** Runs before the edit leaves the queue, so that it never drops out of view. */
  onReceipt: (edit: Edit, receipt: Receipt) => Promise<void>
}

/** One account's unsent edits: on disk before they count as saved, and sent in order. */
export class EditQueue {
  private lastWrite: Promise<unknown> = Promise.resolve()
  private sending: Promise<void> | null = null
  private isClosed = false
  /** Edits whose form is still open, and how to show it a refusal. */
  private readonly openForms = new Map<number, (error: ApiError) => void>()

  private constructor(
    private readonly host: QueueHost,
    private state: QueueState,
  ) {}

  static async open(host: QueueHost): Promise<EditQueue> {
    const text = await host.read()
    const state = text === null ? emptyQueue(host.newId()) : parseQueue(text)
    host.onChange(state.edits)
    return new EditQueue(host, state)
  }

  /** Resolves once the changes are on disk, with their numbers. */
  async add(changes: readonly Change[]): Promise<number[]> {
    const moment = this.host.now()
    const sequences: number[] = []
    await this.commit((state) => {
      let { edits, nextSequence } = state
      for (const change of changes) {
        sequences.push(nextSequence)
        edits = appendEdit(edits, toEdit(change, nextSequence++, moment))
      }
      return { ...state, edits, nextSequence }
    })
    return sequences
  }

  /** Adds and sends. A refusal within `patienceMs` is thrown; a later one parks its edit. */
  async submit(changes: readonly Change[], patienceMs: number): Promise<void> {
    const sequences = await this.add(changes)
    const refusals: ApiError[] = []
    for (const sequence of sequences) this.openForms.set(sequence, (error) => refusals.push(error))
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, patienceMs)
      void this.flush().then(() => {
        clearTimeout(timer)
        resolve()
      })
    })
    for (const sequence of sequences) this.openForms.delete(sequence)
    if (refusals[0]) throw refusals[0]
  }

  /** Sends until none is left or one must wait. Never rejects: a failed step is safe to repeat. */
  flush(): Promise<void> {
    this.sending ??= this.sendAll()
      .catch(() => undefined)
      .finally(() => (this.sending = null))
    return this.sending
  }

  /** After this nothing more is sent, written or reported. */
  close(): void {
    this.isClosed = true
  }

  /** Moves the waiting edits' times along with the device's clock, if that has been changed. */
  private async followClock(): Promise<void> {
    const { callApi, now } = this.host
    const previous = this.state.lastClockCheck
    if (previous && isSameClock(previous, now())) return
    const latest = await checkClock(callApi, now)
    const redate = (moment: Moment): Moment => onCurrentClock(moment, previous, latest)
    await this.commit((state) => ({
      ...state,
      lastClockCheck: latest,
      edits: state.edits.map((edit) => redateEdit(edit, redate)),
    }))
  }

  private async sendAll(): Promise<void> {
    const { host } = this
    while (!this.isClosed) {
      await this.followClock()
      const sent = nextToSend(this.state.edits)
      if (!sent) return
      const delivery = await sendEdit(host.callApi, sent, this.state.deviceId, host.now().madeAt)
      if (delivery.kind === 'retry' || this.isClosed) return
      if (delivery.kind === 'refused') {
        await this.refuse(sent, delivery.error)
      } else {
        await host.onReceipt(sent, delivery)
        await this.changeEdits((edits) => withoutEdit(edits, sent))
      }
    }
  }

  private refuse(edit: Edit, error: ApiError): Promise<void> {
    const showOnForm = this.openForms.get(edit.sequence)
    if (!showOnForm) return this.changeEdits((edits) => parkEdit(edits, edit, error.message))
    showOnForm(error)
    return this.changeEdits((edits) => edits.filter(({ sequence }) => sequence !== edit.sequence))
  }

  private changeEdits(change: (edits: Edit[]) => Edit[]): Promise<void> {
    return this.commit((state) => ({ ...state, edits: change(state.edits) }))
  }

  /** Memory follows the disk, so a failed write changes nothing. */
  private commit(change: (state: QueueState) => QueueState): Promise<void> {
    const written = this.lastWrite.then(async () => {
      if (this.isClosed) throw new Error('Sign in again to save this.')
      const state = change(this.state)
      await this.host.write(JSON.stringify(state))
      this.state = state
      if (!this.isClosed) this.host.onChange(state.edits)
    })
    this.lastWrite = written.catch(() => undefined)
    return written
  }
}
