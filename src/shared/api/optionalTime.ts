/** The service writes an unset time as null, omits it, or uses the year 1. */
export function mapOptionalTime(time: string | null | undefined): string | undefined {
  return time && !time.startsWith('0001-') ? time : undefined;
}
