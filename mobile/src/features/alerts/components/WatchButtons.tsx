import type { SetDetail, Watch, WatchType } from '@set-tracker/domain'
import Bell from 'lucide-react-native/icons/bell'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { Button, Column, Text } from '@/components/ui'
import { useCreateWatch, useDeleteWatch, useRearmWatch, useWatches } from '../hooks/useWatches'
import { WATCH_SUBJECTS, watchCaveat } from '../watch-wording'

interface Props {
  set: SetDetail
  type: WatchType
  watch: Watch | undefined
}

function WatchButton({ set, type, watch }: Props): ReactNode {
  const create = useCreateWatch()
  const rearm = useRearmWatch()
  const remove = useDeleteWatch()
  const subject = WATCH_SUBJECTS[type]

  if (!watch) {
    return (
      <Button
        compact
        kind="neutral"
        icon={Bell}
        label={`Watch for ${subject}`}
        busy={create.isPending}
        onPress={() => create.mutate({ setNumber: set.setNumber, type })}
      />
    )
  }
  if (watch.state === 'fired') {
    return (
      <Button
        compact
        kind="secondary"
        icon={BellRing}
        label={`Fired: re-arm ${subject} watch`}
        busy={rearm.isPending}
        onPress={() => rearm.mutate(watch.id)}
      />
    )
  }
  const caveat = watchCaveat(type, set)
  return (
    <Column gap="xs">
      <Button
        compact
        kind="secondary"
        icon={Check}
        label={`Watching for ${subject}`}
        accessibilityHint="Stops watching"
        busy={remove.isPending}
        onPress={() => remove.mutate(watch.id)}
      />
      {caveat && (
        <Text variant="detail" centered>
          {caveat}
        </Text>
      )}
    </Column>
  )
}

/** Starts, stops and re-arms the two watches of a set. */
export function WatchButtons({ set }: { set: SetDetail }): ReactNode {
  const watches = useWatches().data?.filter((watch) => watch.setNumber === set.setNumber)
  return (
    <Column gap="sm">
      {(['retiring', 'restock'] as const).map((type) => (
        <WatchButton
          key={type}
          set={set}
          type={type}
          watch={watches?.find((watch) => watch.type === type)}
        />
      ))}
    </Column>
  )
}
