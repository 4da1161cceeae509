export interface WatchRow {
  id: string
  user_id: string
  set_number: string
  type: 'retiring' | 'restock'
  state: 'active' | 'fired'
  created_at: string
  fired_at: string | null
}

export interface AlertEventRow {
  id: string
  user_id: string
  watch_id: string
  message: string
  sent_at: string
}

export interface WatchesTables {
  watches: WatchRow
  alert_events: AlertEventRow
}
