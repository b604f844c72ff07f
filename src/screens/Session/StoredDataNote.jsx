import { AppIcon } from '@components/atoms/AppIcon';
import { AppText } from '@components/atoms/AppText';
import { Row } from '@components/atoms/Row';
import { Stack } from '@components/atoms/Stack';

/** Qualifies the stored data beside it, for example as possibly out of date. */
export function StoredDataNote({ icon = 'history', message }) {
  return (
    <Row>
      <AppIcon name={icon} size={18} />
      <Stack fill>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </Stack>
    </Row>
  );
}
