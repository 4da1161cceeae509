/** The `source` of every made-up figure. The app shows it as a label wherever one appears. */
export const SAMPLE_SOURCE = 'Sample data'

export const SAMPLE_ACCOUNT = 'demo@example.com'
