import { formatDate, type Watch } from '@set-tracker/domain'
import Trash from 'lucide-react-native/icons/trash'
import type { ComponentType, PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SwipeRow } from 'react-native-swipe-list-view'
import { openSet } from '@/components/sets/open-set'
import { Badge, Button, Column, IconButton, ListRow, Picture, Row, Text } from '@/components/ui'
import { usePricingContext } from '@/hooks/usePricingContext'
import { colors, space } from '@/theme'
import { useDeleteWatch, useRearmWatch } from '../hooks/useWatches'
import { WATCH_SUBJECTS, watchCaveat } from '../watch-wording'

const DELETING_SWIPE = 120

// The library's types leave out the two children: what lies behind, then the row.
const Swipeable = SwipeRow as ComponentType<PropsWithChildren<SwipeRow<unknown>['props']>>

interface Props {
  watch: Watch
  /** Lets the screen hold still while a row is swiped. */
  setScrollEnabled: (isEnabled: boolean) => void
}

export function WatchRow({ watch, setScrollEnabled }: Props): ReactNode {
  const { now } = usePricingContext()
  const rearm = useRearmWatch()
  const remove = useDeleteWatch()
  const { id, set, setNumber, type, firedAt } = watch
  const name = `${WATCH_SUBJECTS[type]} watch on ${set.name}`
  const caveat = firedAt ? null : watchCaveat(type, set)

  return (
    <Swipeable
      disableRightSwipe
      recalculateHiddenLayout
      closeOnRowPress={false}
      setScrollEnabled={setScrollEnabled}
      swipeGestureEnded={(_, { gestureState }) => {
        // The library does this after a delay, by when a deleted row is gone.
        setScrollEnabled(true)
        if (gestureState.dx < -DELETING_SWIPE) remove.mutate(id)
      }}
    >
      <View aria-hidden style={styles.behind}>
        <Text variant="name" color="loss">
          Delete
        </Text>
      </View>
      <View style={styles.front}>
        <Row gap="xs">
          <Column grow>
            <ListRow
              title={set.name}
              detail={`${setNumber} · ${type === 'retiring' ? 'Retirement' : 'Restock'}`}
              leading={<Picture url={set.imageUrl} />}
              badges={
                firedAt ? (
                  <Badge label="Fired" tone="caution" />
                ) : (
                  <Badge label="Active" tone="gain" />
                )
              }
              trailing={false}
              onPress={() => openSet(setNumber)}
            />
          </Column>
          <IconButton
            icon={Trash}
            label={`Delete ${name}`}
            color="secondary"
            disabled={remove.isPending}
            onPress={() => remove.mutate(id)}
          />
        </Row>
        {caveat && <Text variant="detail">{caveat}</Text>}
        {firedAt && (
          <Row spread wrap>
            <Text variant="detail">Alerted on {formatDate(firedAt, now)}</Text>
            <Button
              compact
              kind="secondary"
              label="Re-arm"
              aria-label={`Re-arm ${name}`}
              busy={rearm.isPending}
              onPress={() => rearm.mutate(id)}
            />
          </Row>
        )}
      </View>
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    margin: 1,
    paddingRight: space.md,
    backgroundColor: colors.lossTint,
  },
  front: {
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.page,
  },
})
