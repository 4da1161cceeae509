import FileUp from 'lucide-react-native/icons/file-up'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Card, ErrorText, ScreenScroll, Text, TextField } from '@/components/ui'
import { space } from '@/theme'
import { startDraft, useImportStore } from '../draft'
import { usePickFile } from '../hooks/useImport'
import { PastImports } from './PastImports'

export function SourceStep(): ReactNode {
  const pasted = useImportStore((store) => store.pasted)
  const pick = usePickFile()
  return (
    <ScreenScroll>
      <Card glow label="From a file">
        <Text>
          Use a CSV export from Brickset, BrickEconomy or Rebrickable, or a sheet with your own
          columns. You see how it was read before anything is saved.
        </Text>
        <Button
          icon={FileUp}
          label="Choose a file"
          style={styles.choose}
          onPress={() => pick.mutate()}
        />
        <ErrorText>{pick.error?.message}</ErrorText>
      </Card>
      <Card>
        <TextField
          multiline
          label="Or paste rows"
          hint="Copy them with their header line. A plain list of set numbers works too."
          placeholder={'Set, Quantity, Paid\n10300, 2, 150'}
          autoCapitalize="none"
          autoCorrect={false}
          value={pasted}
          style={styles.pasted}
          onChangeText={(text) => useImportStore.setState({ pasted: text })}
        />
        <Button
          kind="secondary"
          label="Preview rows"
          disabled={pasted.trim() === ''}
          onPress={() => startDraft('Pasted rows', pasted)}
        />
      </Card>
      <PastImports />
    </ScreenScroll>
  )
}

const styles = StyleSheet.create({ choose: { marginTop: space.sm }, pasted: { height: 120 } })
