import { usePreference } from '../../../shared/device';

export function useDiffOptions() {
  const [isWrapped = true, setIsWrapped] = usePreference<boolean>('diff/isWrapped');
  const [ignoresWhitespace = false, setIgnoresWhitespace] =
    usePreference<boolean>('diff/ignoresWhitespace');

  return { isWrapped, setIsWrapped, ignoresWhitespace, setIgnoresWhitespace };
}
