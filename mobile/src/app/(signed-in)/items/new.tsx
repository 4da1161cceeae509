export { AddItemScreen as default } from '@/features/owned-item'
