/** Thrown by a fake route to answer with an error. */
export class Refusal extends Error {
  constructor(status, message = 'The server refused.', code = 'refused') {
    super(message)
    Object.assign(this, { status, code })
  }
}
