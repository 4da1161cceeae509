import { useFocusEffect } from 'expo-router'
import { useCallback, useRef, useState } from 'react'
import type { Outcome } from '../look-up'

const SLOW_AFTER_MS = 3000

export type Progress = 'idle' | 'reading' | 'slow'

interface LookUp {
  progress: Progress
  /** Does nothing while another look-up is under way. */
  start: (find: () => Promise<Outcome>, onOutcome: (outcome: Outcome) => void) => void
  /** Drops the look-up under way, so that its late reply opens nothing. */
  cancel: () => void
}

export function useLookUp(): LookUp {
  const [progress, setProgress] = useState<Progress>('idle')
  const running = useRef<{ slowTimer: ReturnType<typeof setTimeout> } | null>(null)

  const cancel = useCallback(() => {
    clearTimeout(running.current?.slowTimer)
    running.current = null
    setProgress('idle')
  }, [])
  useFocusEffect(useCallback(() => cancel, [cancel]))

  const start: LookUp['start'] = (find, onOutcome) => {
    if (running.current) return
    const attempt = { slowTimer: setTimeout(() => setProgress('slow'), SLOW_AFTER_MS) }
    running.current = attempt
    setProgress('reading')
    void find().then((outcome) => {
      if (running.current !== attempt) return
      cancel()
      onOutcome(outcome)
    })
  }
  return { progress, start, cancel }
}
