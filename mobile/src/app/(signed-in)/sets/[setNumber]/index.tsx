export { SetDetailScreen as default } from '@/features/set-detail'
