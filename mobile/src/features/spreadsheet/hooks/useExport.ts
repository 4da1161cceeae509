import { exportFileName, localDate, MINUTE_MS, spreadsheetApi } from '@set-tracker/domain'
import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { callApi } from '@/services/api'
import { shareFile } from '@/services/share-file'

export function useExport(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const csv = await callApi(spreadsheetApi.exportCollection, {}, { timeoutMs: MINUTE_MS })
      // Reading a reply as text drops the byte-order mark, which tells Excel that this is UTF-8.
      const marked = csv.replace(/^\uFEFF?/, '\uFEFF')
      await shareFile(exportFileName(localDate(new Date())), 'text/csv', marked)
    },
  })
}
