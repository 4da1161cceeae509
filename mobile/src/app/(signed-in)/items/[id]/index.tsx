export { OwnedItemScreen as default } from '@/features/owned-item'
