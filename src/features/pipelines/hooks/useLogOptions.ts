import { usePreference } from '../../../shared/device';

export function useLogOptions() {
  const [isWrapped = true, setIsWrapped] = usePreference<boolean>('log/isWrapped');
  const [hasTimestamps = false, setHasTimestamps] = usePreference<boolean>('log/hasTimestamps');
  return { isWrapped, setIsWrapped, hasTimestamps, setHasTimestamps };
}
