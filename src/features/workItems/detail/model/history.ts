import type { Identity } from '../../../../shared/api';
import type { FieldValue } from '../../model/workItem';
import type { Link } from './links';

export type HistoryChange =
  | { kind: 'created' }
  | { kind: 'field'; referenceName: string; oldValue?: FieldValue; newValue?: FieldValue }
  | { kind: 'comment'; action: 'added' | 'removed' }
  | { kind: 'attachment'; action: 'added' | 'removed'; name: string }
  | { kind: 'link'; action: 'added' | 'removed'; link: Link };

/** One save of a work item. */
export interface HistoryEntry {
  id: number;
  author: Identity;
  /** Absent when the service reports none, as for the latest change to links. */
  changedDate?: string;
  changes: HistoryChange[];
}
