import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { createUseStyles } from '@themes/createUseStyles';
import { radius, spacing } from '@themes/tokens';

function Tab({ title, icon, isSelected, onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <TouchableRipple
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <>
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          <AppIcon name={icon} size={24} color={color} />
        </View>
        <AppText variant="badge" color={color} align="center" maxFontSizeMultiplier={1.15}>
          {title}
        </AppText>
      </>
    </TouchableRipple>
  );
}

/** The `tabBar` of a bottom-tab navigator. Each screen sets the options `title` and `icon`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          title={descriptors[route.key].options.title}
          icon={descriptors[route.key].options.icon}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name, route.params)}
        />
      ))}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
  indicator: {
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
