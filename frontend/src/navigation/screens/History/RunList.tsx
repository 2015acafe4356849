export { FlashList as RunList } from '@shopify/flash-list'
