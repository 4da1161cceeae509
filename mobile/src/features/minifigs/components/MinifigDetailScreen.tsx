import {
  formatCount,
  formatMoney,
  type MinifigDetail,
  SAMPLE_SOURCE,
  toMoney,
} from '@set-tracker/domain'
import { FlashList } from '@shopify/flash-list'
import { useLocalSearchParams } from 'expo-router'
import PersonStanding from 'lucide-react-native/icons/person-standing'
import type { ReactNode } from 'react'
import { SetRow } from '@/components/sets/SetRow'
import {
  Badge,
  Card,
  Column,
  Loaded,
  Picture,
  Row,
  Screen,
  screenContent,
  Text,
} from '@/components/ui'
import { useMinifig } from '../hooks/useMinifigs'

function Heading({ minifig }: { minifig: MinifigDetail }): ReactNode {
  const { figId, name, imageUrl, value, currency, source, sets } = minifig
  return (
    <Column gap="md">
      <Row gap="md">
        <Picture url={imageUrl} side={96} placeholder={PersonStanding} />
        <Column grow>
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <Text variant="detail">{figId}</Text>
        </Column>
      </Row>
      <Card label="Value" glow={value !== null}>
        <Row spread wrap>
          {value === null ? (
            <Text color="secondary">Not available</Text>
          ) : (
            <Text variant="figureLarge" color="accent">
              {formatMoney(toMoney(value, currency))}
            </Text>
          )}
          {source === SAMPLE_SOURCE && <Badge label={SAMPLE_SOURCE} />}
        </Row>
      </Card>
      <Text role="heading" aria-level={2} variant="label">
        {sets.length === 0 ? 'In no known set' : `In ${formatCount(sets.length, 'set')}`}
      </Text>
    </Column>
  )
}

export function MinifigDetailScreen(): ReactNode {
  const { figId } = useLocalSearchParams<{ figId: string }>()
  return (
    <Screen back>
      <Loaded query={useMinifig(figId)} skeleton={[96, 80, 64, 64]}>
        {(minifig) => (
          <FlashList
            data={minifig.sets}
            keyExtractor={(set) => set.setNumber}
            contentContainerStyle={screenContent}
            ListHeaderComponent={<Heading minifig={minifig} />}
            renderItem={({ item }) => (
              <SetRow set={item} trailing={<Text variant="figure">× {item.quantity}</Text>} />
            )}
          />
        )}
      </Loaded>
    </Screen>
  )
}
