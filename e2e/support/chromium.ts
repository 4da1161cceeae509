import { execSync } from 'node:child_process'
import type { LaunchOptions } from '@playwright/test'

export const PHONE = { width: 390, height: 844 }

/** The system's Chromium. Its camera plays `cameraPicture`, a JPEG named `.mjpeg`. */
export function chromiumOptions(cameraPicture?: string): LaunchOptions {
  const picture = cameraPicture ? [`--use-file-for-fake-video-capture=${cameraPicture}`] : []
  return {
    executablePath: process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
    args: [
      '--use-fake-device-for-media-stream',
      // No other host can be reached, so nothing in a test depends on one.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ...picture,
    ],
  }
}
