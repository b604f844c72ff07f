import { StyleSheet } from 'react-native';
import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { IconTile } from '@components/atoms/IconTile';
import { Spinner } from '@components/atoms/Spinner';
import { Stack } from '@components/atoms/Stack';
import { spacing } from '@themes/tokens';

function StateGraphic({ busy, icon, tone }) {
  return busy ? <Spinner size="large" /> : <IconTile round icon={icon} tone={tone} size={96} />;
}

/**
 * A full-screen empty, loading (`busy`) or error state. `actions` holds Button props; the first
 * is the primary one.
 */
export function EmptyState({ illustration, title, message, actions = [], ...graphicProps }) {
  return (
    <Stack gap="xl" align="center" style={styles.container}>
      {illustration ?? <StateGraphic {...graphicProps} />}
      <Stack gap="sm" style={styles.column}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Stack>
      {actions.length > 0 ? (
        <Stack gap="md" style={styles.column}>
          {actions.map((action, index) => (
            <Button key={action.label} variant={index === 0 ? 'primary' : 'outlined'} {...action} />
          ))}
        </Stack>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  column: { width: '100%', maxWidth: 400 },
});
