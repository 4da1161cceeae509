import { isCurrency, localDate, type OwnedItemFields } from '@set-tracker/domain'
import { randomUUID } from 'expo-crypto'
import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { toast } from 'sonner-native'
import { Loaded, Screen } from '@/components/ui'
import { usePricingContext } from '@/hooks/usePricingContext'
import { useShownSet } from '@/hooks/useShownSet'
import { addItems } from '@/services/collection'
import { ItemForm } from './ItemForm'

const TITLE = 'Add to collection'

export function AddItemScreen(): ReactNode {
  const params = useLocalSearchParams<{ setNumber?: string; price?: string; currency?: string }>()
  const settings = usePricingContext()
  const query = useShownSet(params.setNumber ?? '')
  // One id for the life of the form, so that saving again cannot add the item twice.
  const [id] = useState(randomUUID)

  const set = query.data
  if (!set) {
    return (
      <Screen back title={TITLE}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    )
  }

  const initial: OwnedItemFields = {
    setNumber: set.setNumber,
    condition: 'sealed',
    quantity: 1,
    purchasePrice: /^\d+(\.\d+)?$/.test(params.price ?? '') ? Number(params.price) : null,
    currency: params.currency && isCurrency(params.currency) ? params.currency : settings.currency,
    purchaseDate: localDate(new Date()),
    notes: '',
  }
  return (
    <ItemForm
      title={TITLE}
      set={set}
      initial={initial}
      onSave={async (fields) => {
        await addItems([{ id, fields, set }])
        toast.success('Added to your collection')
      }}
    />
  )
}
