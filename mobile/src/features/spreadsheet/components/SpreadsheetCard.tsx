import { formatCount } from '@set-tracker/domain'
import { router } from 'expo-router'
import FileDown from 'lucide-react-native/icons/file-down'
import FileUp from 'lucide-react-native/icons/file-up'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button, Card, ErrorText, Row, Text } from '@/components/ui'
import { useUnsentCount } from '@/services/collection'
import { useExport } from '../hooks/useExport'

export function SpreadsheetCard(): ReactNode {
  const exporting = useExport()
  const unsentCount = useUnsentCount()
  return (
    <Card label="Spreadsheets">
      <Text variant="detail">
        Bring a collection in, undo an import, or take yours out as CSV with its values and gains.
      </Text>
      <Row wrap>
        <Button
          compact
          kind="secondary"
          icon={FileUp}
          label="Import"
          style={styles.action}
          onPress={() => router.push('/import')}
        />
        <Button
          compact
          kind="secondary"
          icon={FileDown}
          label="Export"
          busy={exporting.isPending}
          style={styles.action}
          onPress={() => exporting.mutate()}
        />
      </Row>
      {unsentCount > 0 && (
        <Text variant="detail" color="caution">
          {`An export leaves out the ${formatCount(unsentCount, 'change')} not yet sent.`}
        </Text>
      )}
      <ErrorText>{exporting.error && `Not exported. ${exporting.error.message}`}</ErrorText>
    </Card>
  )
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } })
