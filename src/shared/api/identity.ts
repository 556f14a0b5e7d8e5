export interface Identity {
  id: string;
  displayName: string;
  uniqueName: string;
  imageUrl?: string;
}

export interface IdentityResponse {
  id: string;
  displayName?: string | null;
  uniqueName?: string | null;
  imageUrl?: string | null;
  _links?: { avatar?: { href: string } };
}

export function mapIdentity(response: IdentityResponse): Identity {
  return {
    id: response.id,
    // A group is named "[Project]\Team".
    displayName: (response.displayName ?? response.uniqueName ?? '').replace(/^\[.*?\]\\/, ''),
    uniqueName: response.uniqueName ?? '',
    imageUrl: response._links?.avatar?.href ?? response.imageUrl ?? undefined,
  };
}
