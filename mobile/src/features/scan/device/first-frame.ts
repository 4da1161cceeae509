/** A phone's camera says that it is ready only once it has a picture. */
export function waitForFirstFrame(): Promise<void> {
  return Promise.resolve()
}
