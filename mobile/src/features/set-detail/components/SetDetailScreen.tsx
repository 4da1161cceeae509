import { type SetDetail, type SetSummary, toAmount } from '@set-tracker/domain'
import { router, useLocalSearchParams } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactNode, useRef, useState } from 'react'
import { Platform, type ScrollView, StyleSheet, View } from 'react-native'
import { openSet } from '@/components/sets/open-set'
import { PriceHistoryCard } from '@/components/sets/PriceHistoryCard'
import { StatusBadge } from '@/components/sets/StatusBadge'
import {
  Badge,
  Button,
  Card,
  ListRow,
  Loaded,
  Row,
  Screen,
  ScreenScroll,
  Text,
} from '@/components/ui'
import { WatchButtons } from '@/features/alerts'
import { usePricingContext } from '@/hooks/usePricingContext'
import { useShownSet } from '@/hooks/useShownSet'
import { readPrice, type TypedPrice } from '@/services/typed-price'
import { colors, space } from '@/theme'
import { OwnedCopies } from './OwnedCopies'
import { PriceCards } from './PriceCards'
import { Reviews } from './Reviews'
import { SetHeading } from './SetHeading'
import { ShelfPriceCard } from './ShelfPriceCard'

const SKELETON = [96, 96, 120, 44, 104]

function openAddForm({ setNumber }: SetSummary, shelf: TypedPrice): void {
  const money = 'money' in shelf ? shelf.money : null
  const paid = money && { price: toAmount(money.minor, money.currency), currency: money.currency }
  router.push({ pathname: '/items/new', params: { setNumber, ...paid } })
}

function DetailSections({ set }: { set: SetDetail }): ReactNode {
  return (
    <>
      <WatchButtons set={set} />
      <Card style={styles.links}>
        <ListRow title="Minifigures" onPress={() => openSet(set.setNumber, 'minifigs')} />
        <View style={styles.rule} />
        <ListRow title="Parts list" onPress={() => openSet(set.setNumber, 'parts')} />
      </Card>
      <PriceHistoryCard setNumber={set.setNumber} />
      <Reviews set={set} />
    </>
  )
}

function SetDetailPage({ setNumber }: { setNumber: string }): ReactNode {
  const shown = useShownSet(setNumber)
  const { data: set, detail, partOut } = shown
  const inStock = detail?.inStock ?? null
  const [shelfText, setShelfText] = useState('')
  const shelf = readPrice(shelfText, usePricingContext().currency)
  const scroll = useRef<ScrollView>(null)
  const shelfCardTop = useRef(0)

  // A phone would bring only the field above the keyboard, and leave the verdict under it.
  function revealShelfCard(): void {
    if (Platform.OS !== 'web') scroll.current?.scrollTo({ y: shelfCardTop.current - space.sm })
  }

  return (
    <Screen
      back
      actions={
        <Row wrap gap="xs" style={styles.status}>
          {inStock !== null && <Badge label={inStock ? 'In stock' : 'Out of stock'} />}
          <StatusBadge status={set?.status ?? null} />
        </Row>
      }
      footer={
        set && (
          <Button label="Add to collection" icon={Plus} onPress={() => openAddForm(set, shelf)} />
        )
      }
    >
      <Loaded query={shown} skeleton={SKELETON}>
        {(summary) => (
          <ScreenScroll ref={scroll}>
            <SetHeading set={summary} detail={detail} />
            <PriceCards set={summary} partOut={partOut} />
            <ShelfPriceCard
              set={summary}
              partOut={partOut}
              text={shelfText}
              typed={shelf}
              onChangeText={setShelfText}
              onFocus={revealShelfCard}
              onLayout={({ nativeEvent }) => (shelfCardTop.current = nativeEvent.layout.y)}
            />
            <OwnedCopies setNumber={setNumber} />
            {detail && <DetailSections set={detail} />}
            {!detail && !shown.error && (
              <Text variant="detail">Loading the latest prices and reviews…</Text>
            )}
            {!detail && shown.error && (
              <Row spread wrap>
                <Text variant="detail">Reviews, watches and parts need a connection.</Text>
                <Button kind="link" compact label="Try again" onPress={() => shown.refetch()} />
              </Row>
            )}
          </ScreenScroll>
        )}
      </Loaded>
    </Screen>
  )
}

export function SetDetailScreen(): ReactNode {
  const { setNumber } = useLocalSearchParams<{ setNumber: string }>()
  // The key keeps one set's shelf price from carrying over to the next.
  return <SetDetailPage key={setNumber} setNumber={setNumber} />
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, justifyContent: 'flex-end', paddingRight: space.sm },
  links: { gap: space.xs, paddingVertical: space.xs },
  rule: { height: 1, backgroundColor: colors.hairline },
})
