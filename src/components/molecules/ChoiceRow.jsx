import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { AppIcon } from '@components/atoms/AppIcon';
import { ListRow } from './ListRow';

const ICONS_BY_ROLE = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
};

function ChoiceIndicator({ role, checked }) {
  if (role === 'switch') {
    return (
      <View aria-hidden style={styles.indicator}>
        <Switch value={checked} />
      </View>
    );
  }
  return (
    <AppIcon
      name={ICONS_BY_ROLE[role][checked ? 'checked' : 'unchecked']}
      size={24}
      color={checked ? 'primary' : 'textSecondary'}
    />
  );
}

/** A ListRow that acts, as a whole, as a radio button, a checkbox or a switch. */
export function ChoiceRow({ role = 'radio', checked, ...rowProps }) {
  return (
    <ListRow
      role={role}
      aria-checked={checked}
      right={<ChoiceIndicator role={role} checked={checked} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
