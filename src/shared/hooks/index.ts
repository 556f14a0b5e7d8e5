export { useAsyncAction } from './useAsyncAction';
export { useDebouncedValue } from './useDebouncedValue';
export { useDisclosure } from './useDisclosure';
export { useFormatters } from './useFormatters';
export { usePolling } from './usePolling';
