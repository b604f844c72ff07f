import { AppText } from '@components/atoms/AppText';
import { Card } from '@components/atoms/Card';
import { ListGroup } from '@components/molecules/ListGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { StoredDataNote } from '@screens/Session/StoredDataNote';

/** A titled list of EntryRow `children`. `limitMessage` is set while the list is full. */
export function EntrySection({ title, addAction, emptyMessage, limitMessage, children }) {
  const disabled = addAction.disabled || Boolean(limitMessage);
  return (
    <>
      <SectionHeader title={title} action={{ ...addAction, icon: 'plus', disabled }} />
      {limitMessage ? <StoredDataNote icon="information-outline" message={limitMessage} /> : null}
      {children.length > 0 ? (
        <ListGroup>{children}</ListGroup>
      ) : (
        <Card>
          <AppText color="textSecondary">{emptyMessage}</AppText>
        </Card>
      )}
    </>
  );
}
