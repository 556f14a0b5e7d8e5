import { createRequiredContext } from '../utils/createRequiredContext';

/** Opens a URL, `#123` or `!45` from user content: inside the app if it can, else outside. */
type OpenLink = (link: string) => void;

export const [LinkContext, useOpenLink] = createRequiredContext<OpenLink>('LinkContext');
