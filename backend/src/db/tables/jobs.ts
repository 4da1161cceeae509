export interface JobRunRow {
  job: string
  slot: string
  leased_until: string
  attempt: number
  finished_at: string | null
}

export interface JobsTables {
  job_runs: JobRunRow
}
