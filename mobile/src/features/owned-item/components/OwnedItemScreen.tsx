import {
  formatDate,
  formatMoney,
  marketCondition,
  toMoney,
  type ValuedItem,
  valueItem,
} from '@set-tracker/domain'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'
import { toast } from 'sonner-native'
import { PriceHistoryCard } from '@/components/sets/PriceHistoryCard'
import {
  Button,
  Card,
  Column,
  ConfirmDialog,
  ErrorText,
  IconButton,
  Row,
  Screen,
  ScreenScroll,
  Text,
} from '@/components/ui'
import type { CollectionItem } from '@/hooks/useOwnedItems'
import { usePricingContext } from '@/hooks/usePricingContext'
import { deleteItem } from '@/services/collection'
import { goBack } from '@/services/navigation'
import { CONDITION_LABELS, describeSum, explainGain } from '../wording'
import { GainAndCost } from './GainAndCost'
import { HeadlineFigure } from './HeadlineFigure'
import { ItemBadges } from './ItemBadges'
import { SetHeading } from './SetHeading'
import { WithOwnedItem } from './WithOwnedItem'

const TITLE = 'Owned item'

export function OwnedItemScreen(): ReactNode {
  const [doomed, setDoomed] = useState<CollectionItem | null>(null)
  // A queued delete takes the item out of the collection at once, so its screen is kept from here.
  const show = (item: CollectionItem) => <ItemDetail item={item} onDelete={() => setDoomed(item)} />
  return (
    <>
      <WithOwnedItem title={TITLE} fallback={doomed}>
        {show}
      </WithOwnedItem>
      {doomed && <DeleteDialog item={doomed} onCancel={() => setDoomed(null)} />}
    </>
  )
}

function DeleteDialog({
  item,
  onCancel,
}: {
  item: CollectionItem
  onCancel: () => void
}): ReactNode {
  const removal = useMutation({ mutationFn: () => deleteItem(item.id) })
  const leave = (): void => {
    toast.success('Deleted from your collection')
    goBack()
  }
  if (removal.isSuccess) return null
  return (
    <ConfirmDialog
      title="Delete this item?"
      message={`${item.quantity} × ${item.set.name} will leave your collection. This cannot be undone.`}
      confirmLabel="Delete"
      busy={removal.isPending}
      error={removal.error?.message}
      onConfirm={() => removal.mutate(undefined, { onSuccess: leave })}
      onCancel={onCancel}
    />
  )
}

function ItemDetail({ item, onDelete }: { item: CollectionItem; onDelete: () => void }): ReactNode {
  const context = usePricingContext()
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
        <ValueCard valued={valueItem(item, context)} now={context.now} />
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
          <Fact
            name="Bought on"
            value={item.purchaseDate && formatDate(item.purchaseDate, context.now)}
          />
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
        <Button
          kind="neutral"
          label="View set details"
          onPress={() => router.push(`/sets/${encodeURIComponent(item.setNumber)}`)}
        />
      </ScreenScroll>
    </Screen>
  )
}

function ValueCard({ valued, now }: { valued: ValuedItem<CollectionItem>; now: Date }): ReactNode {
  const gainNote = explainGain(valued)
  return (
    <Card glow>
      <Row wrap>
        <Text variant="label">Current value</Text>
        <ItemBadges valued={valued} />
      </Row>
      <Column>
        <HeadlineFigure>{valued.value ? formatMoney(valued.value) : 'No price'}</HeadlineFigure>
        <Text variant="detail">{describeSum(valued, now)}</Text>
      </Column>
      <GainAndCost of={valued} />
      {gainNote !== null && <Text variant="detail">{gainNote}</Text>}
    </Card>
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
