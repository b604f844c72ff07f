import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@components/atoms/AppText';
import { Button } from '@components/atoms/Button';
import { Stack } from '@components/atoms/Stack';
import { ListGroup } from '@components/molecules/ListGroup';
import { ListRow } from '@components/molecules/ListRow';
import { Sheet } from '@components/organisms/Sheet';
import { DialogContext } from '@context/DialogContext';

function DialogItem({ value, detail, onAnswer, ...rowProps }) {
  const right = detail ? (
    <AppText variant="value" align="right" maxFontSizeMultiplier={1.3} style={styles.detail}>
      {detail}
    </AppText>
  ) : null;
  return (
    <ListRow
      right={right}
      onPress={value === undefined ? undefined : () => onAnswer(value)}
      {...rowProps}
    />
  );
}

/** Shows the first question of the dialog queue; see useDialogs. */
export function DialogHost() {
  const dialog = useStore(useContext(DialogContext).store, ({ dialogs }) => dialogs[0]);
  if (!dialog) return null;

  const { id, submitAnswer, items = [], actions = [], ...sheetProps } = dialog;
  const buttons = actions.map(({ value, ...buttonProps }) => (
    <Button key={buttonProps.label} onPress={() => submitAnswer(value)} {...buttonProps} />
  ));
  return (
    <Sheet
      key={id}
      onDismiss={() => submitAnswer(null)}
      footer={
        buttons.length > 0 ? (
          <Stack fill gap="sm">
            {buttons}
          </Stack>
        ) : null
      }
      {...sheetProps}
    >
      {items.length > 0 ? (
        <ListGroup>
          {items.map((item, index) => (
            <DialogItem key={index} onAnswer={submitAnswer} {...item} />
          ))}
        </ListGroup>
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({ detail: { maxWidth: '45%' } });
