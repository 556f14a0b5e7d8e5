import { Initials } from '../../../shared/ui';
import { useAvatarUri } from '../hooks/useAvatarUri';
import type { Account } from '../model/account';

interface AccountAvatarProps {
  account: Account;
  size?: number;
}

export function AccountAvatar({ account, size }: AccountAvatarProps) {
  const imageUri = useAvatarUri(account);
  return <Initials id={account.id} name={account.displayName} size={size} imageUri={imageUri} />;
}
