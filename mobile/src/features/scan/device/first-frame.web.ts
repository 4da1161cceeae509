const PATIENCE_MS = 3000
const PAUSE_MS = 50
const SAMPLE_SIDE = 16

function showsPicture(video: HTMLVideoElement | null): boolean {
  const sample = new OffscreenCanvas(SAMPLE_SIDE, SAMPLE_SIDE).getContext('2d')
  if (!sample || video?.readyState !== HTMLMediaElement.HAVE_ENOUGH_DATA) return false
  sample.drawImage(video, 0, 0, SAMPLE_SIDE, SAMPLE_SIDE)
  const pixels = new Uint32Array(sample.getImageData(0, 0, SAMPLE_SIDE, SAMPLE_SIDE).data.buffer)
  return pixels.some((pixel) => pixel !== pixels[0])
}

/** A browser's camera starts with frames of one flat colour, which would read as "no barcode". */
export async function waitForFirstFrame(): Promise<void> {
  const deadline = performance.now() + PATIENCE_MS
  while (!showsPicture(document.querySelector('video')) && performance.now() < deadline) {
    await new Promise((resume) => setTimeout(resume, PAUSE_MS))
  }
}
