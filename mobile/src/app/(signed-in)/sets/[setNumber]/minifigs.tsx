export { SetMinifigsScreen as default } from '@/features/minifigs'
