export { EditItemScreen as default } from '@/features/owned-item'
