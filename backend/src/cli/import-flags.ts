export interface ImportFlags {
  asOf?: string
  verbose?: boolean
  force?: boolean
}
