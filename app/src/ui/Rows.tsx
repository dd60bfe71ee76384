export { FlashList as Rows } from '@shopify/flash-list';
