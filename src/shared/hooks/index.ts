export { useAsyncAction } from './useAsyncAction';
export { useDebouncedValue } from './useDebouncedValue';
export { useDisclosure } from './useDisclosure';
export { useFormatters } from './useFormatters';
export { useIsMountedRef } from './useIsMountedRef';
export { usePolling } from './usePolling';
export { MAX_RECENT_PROJECTS, useRecentProjects } from './useRecentProjects';
export { useRefetchOnFocus } from './useRefetchOnFocus';
export { useShowMore } from './useShowMore';
