import { AppIcon } from '@components/atoms/AppIcon';
import { ListRow } from './ListRow';

const ICONS_BY_ROLE = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  switch: { checked: 'toggle-switch', unchecked: 'toggle-switch-off-outline' },
};

/** A ListRow that acts, as a whole, as a radio button, a checkbox or a switch. */
export function ChoiceRow({ role = 'radio', checked, ...rowProps }) {
  const icon = ICONS_BY_ROLE[role][checked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      role={role}
      aria-checked={checked}
      right={
        <AppIcon
          name={icon}
          size={role === 'switch' ? 44 : 24}
          color={checked ? 'primary' : 'textSecondary'}
        />
      }
      {...rowProps}
    />
  );
}
