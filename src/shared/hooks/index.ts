export { useAsyncAction } from './useAsyncAction';
export { useDebouncedValue } from './useDebouncedValue';
export { useDisclosure } from './useDisclosure';
export { useFormatters } from './useFormatters';
export { usePolling } from './usePolling';
export { MAX_RECENT_PROJECTS, useRecentProjects } from './useRecentProjects';
