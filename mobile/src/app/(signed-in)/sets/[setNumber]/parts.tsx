export { PartsScreen as default } from '@/features/set-detail'
