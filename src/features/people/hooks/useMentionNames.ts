import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { useGetDisplayNamesQuery } from '../api/identitiesApi';
import { findMentionedIds } from '../model/mentions';

/** Returns a function that gives the display name of each person whom `markdown` mentions. */
export function useMentionNames(project: string, markdown: string) {
  const { t } = useTranslation('people');
  const identityIds = findMentionedIds(markdown);
  const { currentData: names } = useGetDisplayNamesQuery(
    identityIds.length > 0 ? { project, identityIds } : skipToken,
  );

  return function getMentionName(identityId: string): string {
    return names ? (names[identityId] ?? t('unknownUser')) : '…';
  };
}
