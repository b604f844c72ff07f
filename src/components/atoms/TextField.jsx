import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { useStyles } from './TextField.styles';
import { useAnnouncement } from './useAnnouncement';

const VERBATIM_PROPS = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

const PROPS_BY_TYPE = {
  text: {},
  verbatim: VERBATIM_PROPS,
  password: VERBATIM_PROPS,
  integer: { keyboardType: 'number-pad' },
  // The iOS decimal pads have no minus key, and no point in French and Italian.
  decimal: {
    ...VERBATIM_PROPS,
    keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }),
  },
};

/** `type` is a key of PROPS_BY_TYPE; use `decimal` for IPv4 addresses too. */
export function TextField({
  label,
  type = 'text',
  error,
  hint,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(error);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Stack gap="xs" style={style}>
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        <Stack fill>
          <AppText
            variant="caption"
            color={error ? 'error' : 'textSecondary'}
            style={styles.label}
            aria-hidden
          >
            {label}
          </AppText>
          <View style={styles.inputRow}>
            <TextInput
              aria-label={label}
              accessibilityHint={error ?? hint}
              secureTextEntry={type === 'password' && !isRevealed}
              placeholderTextColor={colors.textSecondary}
              cursorColor={colors.primary}
              keyboardAppearance={dark ? 'dark' : 'light'}
              maxFontSizeMultiplier={2}
              onFocus={handleFocus}
              onBlur={handleBlur}
              style={[styles.input, inputProps.multiline && styles.multilineInput]}
              {...PROPS_BY_TYPE[type]}
              {...inputProps}
            />
            {suffix ? (
              <AppText color="textSecondary" numberOfLines={1} style={styles.suffix}>
                {suffix}
              </AppText>
            ) : null}
          </View>
        </Stack>
        {type === 'password' ? (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        ) : null}
      </View>
      {error || hint ? (
        <AppText
          variant="caption"
          color={error ? 'error' : 'textSecondary'}
          aria-live="polite"
          style={styles.message}
        >
          {error || hint}
        </AppText>
      ) : null}
    </Stack>
  );
}
