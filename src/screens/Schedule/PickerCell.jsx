import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '@components/atoms/AppText';
import { useStyles } from './ScheduleScreen.styles';

/** The width of one cell, rounded down so that a full row never wraps. */
export function getCellWidth(columnCount) {
  return `${Math.floor(10_000 / columnCount) / 100}%`;
}

/** One choice in a picker grid. `label` is read by screen readers; `caption` goes above `text`. */
export function PickerCell({
  role = 'radio',
  text,
  label = text,
  caption,
  columnCount,
  checked,
  isMarked,
  disabled = false,
  onPress,
}) {
  const styles = useStyles();
  const color = checked ? 'onPrimary' : 'text';
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.pickerCell, { width: getCellWidth(columnCount) }]}
    >
      <View
        style={[
          styles.pickerFace,
          isMarked && styles.markedPickerFace,
          checked && styles.selectedPickerFace,
          disabled && styles.disabledPickerFace,
        ]}
      >
        {caption ? (
          <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
            {caption}
          </AppText>
        ) : null}
        <AppText variant="button" color={color} maxFontSizeMultiplier={1.3}>
          {text}
        </AppText>
      </View>
    </TouchableRipple>
  );
}
