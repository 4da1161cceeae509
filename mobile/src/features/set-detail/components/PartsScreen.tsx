import { formatCount, type SetPart } from '@set-tracker/domain'
import { FlashList } from '@shopify/flash-list'
import { useLocalSearchParams } from 'expo-router'
import ToyBrick from 'lucide-react-native/icons/toy-brick'
import type { ReactNode } from 'react'
import {
  Button,
  EmptyState,
  ListRow,
  Loaded,
  Picture,
  Screen,
  screenContent,
  Text,
} from '@/components/ui'
import { useSetParts } from '@/hooks/useSetParts'
import { goBack } from '@/services/navigation'

function PartRow({ part }: { part: SetPart }): ReactNode {
  return (
    <ListRow
      title={part.name}
      detail={`${part.color} · ${part.partId}`}
      leading={<Picture url={part.imageUrl} placeholder={ToyBrick} />}
      trailing={<Text variant="figure">× {part.quantity}</Text>}
    />
  )
}

function PartList({ parts }: { parts: SetPart[] }): ReactNode {
  if (parts.length === 0) {
    return (
      <EmptyState
        icon={ToyBrick}
        title="No parts list"
        message="The catalogue does not list this set’s parts."
      >
        <Button kind="secondary" label="Back to the set" onPress={goBack} />
      </EmptyState>
    )
  }
  const pieces = parts.reduce((sum, part) => sum + part.quantity, 0)
  return (
    <FlashList
      data={parts}
      keyExtractor={(part) => `${part.partId} ${part.color}`}
      renderItem={({ item }) => <PartRow part={item} />}
      contentContainerStyle={screenContent}
      ListHeaderComponent={
        <Text variant="detail">
          {formatCount(pieces, 'piece')} of {formatCount(parts.length, 'kind')}, without spares
        </Text>
      }
    />
  )
}

export function PartsScreen(): ReactNode {
  const { setNumber } = useLocalSearchParams<{ setNumber: string }>()
  return (
    <Screen back title={`Parts in ${setNumber}`}>
      <Loaded query={useSetParts(setNumber)}>{(parts) => <PartList parts={parts} />}</Loaded>
    </Screen>
  )
}
