import type { ImportedItem, SkippedLine } from '@set-tracker/domain'
import { FlashList } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Chips, Column, screenContent } from '@/components/ui'
import { space } from '@/theme'
import { correctDraft, type Draft } from '../draft'
import type { PreviewReply } from '../hooks/useImport'
import { ColumnsCard } from './ColumnsCard'
import { ItemRow, ReportRow, VariantDialog } from './PreviewRows'
import { Questions } from './Questions'
import { SummaryCard } from './SummaryCard'

type PreviewRow = ImportedItem | SkippedLine

/** The lists that have rows, with those that need a look first. */
function listsOf({ skipped, warnings, preview }: PreviewReply) {
  const lists: { name: string; rows: PreviewRow[] }[] = [
    { name: 'To choose', rows: skipped.filter(({ variantsOf }) => variantsOf) },
    { name: 'Skipped', rows: skipped.filter(({ variantsOf }) => !variantsOf) },
    { name: 'Warnings', rows: warnings },
    { name: 'To add', rows: preview.items },
  ]
  return lists.filter(({ rows }) => rows.length > 0)
}

export function PreviewList({ draft, reply }: { draft: Draft; reply: PreviewReply }): ReactNode {
  const { corrections } = draft
  const { preview } = reply
  const [listName, setListName] = useState<string>()
  const [choosing, setChoosing] = useState<PreviewRow | null>(null)
  const lists = listsOf(reply)
  const list = lists.find(({ name }) => name === listName) ?? lists[0]

  function chooseVariant(line: number, setNumber: string): void {
    correctDraft({ variants: { ...corrections.variants, [line]: setNumber } })
    setChoosing(null)
  }

  function renderRow({ item: row }: { item: PreviewRow }): ReactElement {
    const onChooseVariant = row.variantsOf ? () => setChoosing(row) : undefined
    return 'reason' in row ? (
      <ReportRow report={row} onChooseVariant={onChooseVariant} />
    ) : (
      <ItemRow item={row} onChooseVariant={onChooseVariant} />
    )
  }

  return (
    <>
      <FlashList
        data={list?.rows}
        getItemType={(row) => ('reason' in row ? 'report' : 'item')}
        renderItem={renderRow}
        // Following a row as the list changes would scroll the question being answered away.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenContent}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <SummaryCard name={draft.name} preview={preview} skippedCount={reply.skipped.length} />
            <Questions preview={preview} corrections={corrections} />
            <ColumnsCard preview={preview} corrections={corrections} />
            <Chips
              label="Lines"
              choices={lists.map(({ name, rows }) => ({
                value: name,
                label: `${name} (${rows.length.toLocaleString('en-US')})`,
              }))}
              value={list?.name}
              onChange={setListName}
            />
            {list?.name === 'To choose' && list.rows.length > 1 && (
              <Button
                compact
                kind="neutral"
                label="Take the first variant of each"
                onPress={() => correctDraft({ otherVariants: 'first' })}
              />
            )}
          </Column>
        }
      />
      {choosing?.variantsOf && (
        <VariantDialog
          line={choosing.line}
          variants={preview.variants[choosing.variantsOf] ?? []}
          onChoose={(setNumber) => chooseVariant(choosing.line, setNumber)}
          onClose={() => setChoosing(null)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ header: { paddingBottom: space.sm } })
