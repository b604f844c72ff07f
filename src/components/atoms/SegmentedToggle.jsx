import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { createUseStyles } from '@themes/createUseStyles';
import { radius, spacing, TOUCH_TARGET } from '@themes/tokens';
import { AppText } from './AppText';

/** One choice among `options`, each `{ value, label, disabled?, hint? }`. */
export function SegmentedToggle({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={String(option.value)}
            borderless
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            accessibilityHint={option.hint}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, option.disabled && !isSelected && styles.disabled]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant={isSelected ? 'button' : 'bodyStrong'}
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: colors.neutralContainer,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    padding: 3,
    borderRadius: radius.md,
  },
  disabled: { opacity: 0.45 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.md - 3,
  },
  selectedThumb: { backgroundColor: colors.primary },
  label: { fontSize: 14 },
}));
