import { formatDate, formatMoney, marketCondition, toMoney } from '@set-tracker/domain'
import { router } from 'expo-router'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { openSet } from '@/components/sets/open-set'
import { PriceHistoryCard } from '@/components/sets/PriceHistoryCard'
import {
  Button,
  Card,
  ErrorText,
  IconButton,
  Row,
  Screen,
  ScreenScroll,
  Text,
} from '@/components/ui'
import type { CollectionItem } from '@/hooks/useOwnedItems'
import { usePricingContext } from '@/hooks/usePricingContext'
import { CONDITION_LABELS } from '../wording'
import { SetHeading } from './SetHeading'
import { ValueCard } from './ValueCard'

export const TITLE = 'Owned item'

interface Props {
  item: CollectionItem
  onDelete: () => void
}

export function ItemDetail({ item, onDelete }: Props): ReactNode {
  const { now } = usePricingContext()
  const paid = item.purchasePrice === null ? undefined : toMoney(item.purchasePrice, item.currency)
  const actions = (
    <>
      <IconButton
        icon={Pencil}
        label="Edit"
        onPress={() => router.push(`/items/${item.id}/edit`)}
      />
      <IconButton icon={Trash} label="Delete item" color="loss" onPress={onDelete} />
    </>
  )
  return (
    <Screen back title={TITLE} actions={actions}>
      <ScreenScroll>
        <SetHeading set={item.set} />
        <ErrorText>{item.refusal && `Your last change was not saved. ${item.refusal}`}</ErrorText>
        <ValueCard item={item} />
        {item.condition === 'used' && (
          <Button
            kind="secondary"
            icon={ListChecks}
            label="Check inventory"
            onPress={() => router.push(`/items/${item.id}/inventory`)}
          />
        )}
        <Card label="Purchase">
          <Fact name="Condition" value={CONDITION_LABELS[item.condition]} />
          <Fact name="Quantity" value={String(item.quantity)} />
          <Fact name="Paid for each" value={paid && formatMoney(paid)} />
          <Fact name="Bought on" value={item.purchaseDate && formatDate(item.purchaseDate, now)} />
        </Card>
        {item.notes !== '' && (
          <Card label="Notes">
            <Text selectable>{item.notes}</Text>
          </Card>
        )}
        <PriceHistoryCard
          setNumber={item.setNumber}
          condition={marketCondition(item.condition)}
          paid={paid}
        />
        <Button kind="neutral" label="View set details" onPress={() => openSet(item.setNumber)} />
      </ScreenScroll>
    </Screen>
  )
}

function Fact({ name, value }: { name: string; value: string | null | undefined }): ReactNode {
  return (
    <Row spread wrap>
      <Text color="secondary">{name}</Text>
      <Text color={value ? 'heading' : 'secondary'}>{value ?? 'Unknown'}</Text>
    </Row>
  )
}
