import {
  formatPairs,
  type ImportPreview,
  type ImportReply,
  MAX_SPREADSHEET_BYTES,
  MINUTE_MS,
  type PastImport,
  SPREADSHEET_TOO_LARGE,
  spreadsheetApi,
} from '@set-tracker/domain'
import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query'
import { getDocumentAsync } from 'expo-document-picker'
import { callApi } from '@/services/api'
import { queryClient } from '@/services/query-client'
import { ownedItemsKey, portfolioHistoryKey } from '@/services/saved-queries'
import { clearImport, type Draft, startDraft } from '../draft'
import { readPickedBytes } from '../picked-bytes'

const PAST_IMPORTS_KEY = ['past-imports']
/** Time for 5 MB on a poor connection. */
const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS

export type PreviewReply = ImportReply & { preview: ImportPreview }

function send({ id, name, content, corrections }: Draft, preview: boolean): Promise<ImportReply> {
  const { columns, variants } = corrections
  const query = {
    ...corrections,
    ...(preview ? { preview: 'true' } : { id, name }),
    columns: columns && formatPairs(columns),
    variants: variants && formatPairs(variants),
  }
  const options = { upload: content, timeoutMs: UPLOAD_TIMEOUT_MS }
  return callApi(spreadsheetApi.importCollection, { query }, options)
}

/** Also after a failure, since the change may have been made and its reply lost. */
function refreshCollection(): void {
  for (const queryKey of [ownedItemsKey, portfolioHistoryKey, PAST_IMPORTS_KEY]) {
    void queryClient.invalidateQueries({ queryKey })
  }
}

export function usePickFile(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      // Phones disagree on a CSV file's type, so a filter would hide some.
      const [file] = (await getDocumentAsync({ base64: false })).assets ?? []
      if (!file) return
      if ((file.size ?? 0) > MAX_SPREADSHEET_BYTES) throw new Error(SPREADSHEET_TOO_LARGE)
      startDraft(file.name, await readPickedBytes(file))
    },
  })
}

/** The last preview stays on screen while a correction is being applied. */
export function usePreview(draft: Draft): UseQueryResult<PreviewReply> {
  return useQuery({
    queryKey: ['import-preview', draft.id],
    queryFn: async () => (await send(draft, true)) as PreviewReply,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  })
}

export type SaveImport = UseMutationResult<ImportReply, Error, Draft>

export function useSaveImport(): SaveImport {
  return useMutation({
    mutationFn: (draft) => send(draft, false),
    onSuccess: clearImport,
    onSettled: refreshCollection,
  })
}

export function usePastImports(): UseQueryResult<PastImport[]> {
  return useQuery({
    queryKey: PAST_IMPORTS_KEY,
    queryFn: async () => (await callApi(spreadsheetApi.listImports, {})).items,
    staleTime: 0,
  })
}

export function useUndoImport(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi(spreadsheetApi.undoImport, { params: { id } }),
    onSettled: refreshCollection,
  })
}
