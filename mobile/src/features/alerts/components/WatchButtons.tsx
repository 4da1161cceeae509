import { type SetDetail, type Watch, type WatchType, watchTypeSchema } from '@set-tracker/domain'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Check from 'lucide-react-native/icons/check'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Package from 'lucide-react-native/icons/package'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Column, Row, Text } from '@/components/ui'
import { colors, space } from '@/theme'
import { useCreateWatch, useDeleteWatch, useRearmWatch, useWatches } from '../hooks/useWatches'
import { WATCH_SUBJECTS, watchCaveat } from '../watch-wording'

const ICONS = { retiring: Hourglass, restock: Package }

interface Props {
  setNumber: string
  type: WatchType
  watch: Watch | undefined
}

function WatchButton({ setNumber, type, watch }: Props): ReactNode {
  const create = useCreateWatch()
  const rearm = useRearmWatch()
  const remove = useDeleteWatch()
  const subject = WATCH_SUBJECTS[type]

  function nextStep() {
    if (!watch) {
      const onPress = (): void => create.mutate({ setNumber, type })
      return { icon: ICONS[type], label: `Watch for ${subject}`, onPress }
    }
    if (watch.state === 'fired') {
      return { icon: BellRing, label: `Re-arm ${subject}`, onPress: () => rearm.mutate(watch.id) }
    }
    return {
      icon: Check,
      label: `Watching ${subject}`,
      accessibilityHint: 'Stops watching',
      onPress: () => remove.mutate(watch.id),
    }
  }

  return (
    <Button
      compact
      kind="secondary"
      busy={create.isPending || rearm.isPending || remove.isPending}
      style={[styles.button, watch?.state === 'active' && styles.watching]}
      {...nextStep()}
    />
  )
}

/** Starts, stops and re-arms the two watches of a set. */
export function WatchButtons({ set }: { set: SetDetail }): ReactNode {
  const { setNumber } = set
  const watches = useWatches().data?.filter((watch) => watch.setNumber === setNumber) ?? []
  const notes = watches.flatMap(({ type, state }) =>
    state === 'fired'
      ? `Your ${WATCH_SUBJECTS[type]} watch has fired.`
      : (watchCaveat(type, set) ?? []),
  )
  return (
    <Column gap="sm">
      <Row wrap>
        {watchTypeSchema.options.map((type) => (
          <WatchButton
            key={type}
            setNumber={setNumber}
            type={type}
            watch={watches.find((watch) => watch.type === type)}
          />
        ))}
      </Row>
      {notes.map((note) => (
        <Text key={note} variant="detail">
          {note}
        </Text>
      ))}
    </Column>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  watching: { backgroundColor: colors.accentTint },
})
