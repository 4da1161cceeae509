import { useWindowDimensions } from 'react-native'

const NARROW_BELOW = 360
const CRAMPED_BELOW = 270

/** The window's width, less what enlarged text takes of it. */
function useRoomForText(): number {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale
}

/** True on a small phone, and on any phone whose text is set large. */
export function useIsNarrow(): boolean {
  return useRoomForText() < NARROW_BELOW
}

/** True when text is enlarged or zoomed so far that it needs all the room there is. */
export function useIsCramped(): boolean {
  return useRoomForText() < CRAMPED_BELOW
}
