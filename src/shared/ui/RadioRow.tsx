import checkedIcon from '@iconify-icons/material-symbols/radio-button-checked';
import uncheckedIcon from '@iconify-icons/material-symbols/radio-button-unchecked';
import type { ComponentProps } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface RadioRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing'> {
  isChecked: boolean;
}

/** One choice of a `RowGroup`. */
export function RadioRow({ isChecked, ...props }: RadioRowProps) {
  return (
    <ListRow
      role="radio"
      aria-label={props.title}
      aria-checked={isChecked}
      trailing={
        <Icon
          source={isChecked ? checkedIcon : uncheckedIcon}
          size={22}
          color={isChecked ? 'primary' : 'mutedText'}
        />
      }
      {...props}
    />
  );
}
