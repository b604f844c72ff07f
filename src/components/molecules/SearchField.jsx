import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppIcon } from '@components/atoms/AppIcon';
import { IconButton } from '@components/atoms/IconButton';
import { Row } from '@components/atoms/Row';
import { createUseStyles } from '@themes/createUseStyles';
import { radius, spacing, TOUCH_TARGET } from '@themes/tokens';
import { fontFamilies } from '@themes/typography';

export function SearchField({ label, value, onChangeText, style }) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const styles = useStyles();
  return (
    <Row style={[styles.box, style]}>
      <AppIcon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label={t('clearSearch')}
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      ) : null}
    </Row>
  );
}

const useStyles = createUseStyles((colors) => ({
  box: {
    paddingLeft: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
