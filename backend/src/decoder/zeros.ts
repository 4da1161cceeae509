const BLOCK_BYTES = 32 * 1024

let block = new ArrayBuffer(0)
let used = 0

/** Cut from a shared block, because allocating a short typed array costs more than filling it. */
export function zeros(length: number): Float64Array {
  const bytes = length * Float64Array.BYTES_PER_ELEMENT
  if (used + bytes > block.byteLength) {
    block = new ArrayBuffer(Math.max(bytes, BLOCK_BYTES))
    used = 0
  }
  used += bytes
  return new Float64Array(block, used - bytes, length)
}
