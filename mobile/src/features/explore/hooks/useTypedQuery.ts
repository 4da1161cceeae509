import { useEffect, useState } from 'react'

const TYPING_PAUSE_MS = 200

/** The text as it stood at the last pause in typing. */
export function useTypedQuery(text: string): string {
  const [q, setQ] = useState(text.trim())
  useEffect(() => {
    const timer = setTimeout(() => setQ(text.trim()), TYPING_PAUSE_MS)
    return () => clearTimeout(timer)
  }, [text])
  return q
}
