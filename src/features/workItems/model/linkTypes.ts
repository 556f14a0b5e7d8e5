/** In display order. Links of other types follow them. */
export const LINK_RELATIONS = {
  parent: 'System.LinkTypes.Hierarchy-Reverse',
  child: 'System.LinkTypes.Hierarchy-Forward',
  related: 'System.LinkTypes.Related',
} as const;

export type LinkType = keyof typeof LINK_RELATIONS;
export const LINK_TYPES = Object.keys(LINK_RELATIONS) as LinkType[];
