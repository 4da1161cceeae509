import { FlashList } from '@shopify/flash-list'
import { useLocalSearchParams } from 'expo-router'
import PersonStanding from 'lucide-react-native/icons/person-standing'
import type { ReactNode } from 'react'
import { Button, EmptyState, Loaded, Screen, screenContent } from '@/components/ui'
import { goBack } from '@/services/navigation'
import { useSetMinifigs } from '../hooks/useMinifigs'
import { MinifigRow } from './MinifigRow'

export function SetMinifigsScreen(): ReactNode {
  const { setNumber } = useLocalSearchParams<{ setNumber: string }>()
  return (
    <Screen back title={`Minifigures in ${setNumber}`}>
      <Loaded query={useSetMinifigs(setNumber)}>
        {(minifigs) =>
          minifigs.length === 0 ? (
            <EmptyState
              icon={PersonStanding}
              title="No minifigures"
              message="The catalogue lists none for this set."
            >
              <Button kind="secondary" label="Back to the set" onPress={goBack} />
            </EmptyState>
          ) : (
            <FlashList
              data={minifigs}
              keyExtractor={(minifig) => minifig.figId}
              renderItem={({ item }) => <MinifigRow minifig={item} quantity={item.quantity} />}
              contentContainerStyle={screenContent}
            />
          )
        }
      </Loaded>
    </Screen>
  )
}
