import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Badge } from '@components/atoms/Badge';
import { Stack } from '@components/atoms/Stack';
import { EmptyState } from '@components/molecules/EmptyState';
import { ListGroupItem } from '@components/molecules/ListGroupItem';
import { ListRow } from '@components/molecules/ListRow';
import { SearchField } from '@components/molecules/SearchField';
import { Screen } from '@components/organisms/Screen';
import { Toolbar } from '@components/organisms/Toolbar';
import { createVariableIndex, searchVariables } from '@domain/variableSearch';
import { ALARM_COUNT_VARIABLE, WIDGET_TYPES_BY_VARIABLE_TYPE } from '@domain/widgets';
import { useSessionState } from '@hooks/useDeviceSession';
import { useVariableList, useWidgets } from '@hooks/useWidgets';
import { ConnectionBanner } from '@screens/Session/ConnectionBanner';
import { describeVariable } from './describeVariable';
import { useStyles } from './WidgetEditorScreen.styles';
import { WIDGET_ICONS } from './widgetIcons';

export function VariablePicker({ deviceId, onSelect, onBack }) {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const variables = useVariableList(deviceId);
  const { widgets = [] } = useWidgets(deviceId);
  const isConnected = useSessionState(deviceId, ({ state }) => state === 'connected');
  const [query, setQuery] = useState('');
  const listRef = useRef(null);

  const searchIndex = useMemo(() => {
    const alarmCountVariable = { ...ALARM_COUNT_VARIABLE, name: t('activeAlarms') };
    return createVariableIndex(variables ? [alarmCountVariable, ...variables] : []);
  }, [variables, t]);
  const matches = useMemo(() => searchVariables(searchIndex, query), [searchIndex, query]);
  const usedRefs = new Set(widgets.map(({ variable }) => variable.ref));

  function changeQuery(text) {
    setQuery(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  function getEmptyStateProps() {
    if (variables) {
      return {
        icon: 'magnify',
        tone: 'neutral',
        title: t('picker.noMatch.title'),
        message: t('picker.noMatch.message'),
        actions: [{ label: t('picker.showAll'), onPress: () => setQuery('') }],
      };
    }
    if (isConnected) return { busy: true, title: t('picker.loading') };
    return { icon: 'link-variant-off', tone: 'neutral', title: t('picker.disconnected') };
  }

  function renderVariable({ item: variable, index }) {
    return (
      <ListGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
        <ListRow
          icon={WIDGET_ICONS[WIDGET_TYPES_BY_VARIABLE_TYPE[variable.type][0]]}
          title={variable.name || variable.ref}
          badge={
            usedRefs.has(variable.ref) ? <Badge icon="check" label={t('picker.added')} /> : null
          }
          description={describeVariable(t, variable)}
          onPress={() => onSelect(variable)}
        />
      </ListGroupItem>
    );
  }

  return (
    <Screen
      scrollable={false}
      toolbar={<Toolbar title={t('addWidget')} subtitle={t('picker.subtitle')} onBack={onBack} />}
    >
      <Stack gap="md" style={styles.listHeader}>
        <SearchField label={t('picker.search')} value={query} onChangeText={changeQuery} />
        {variables ? null : <ConnectionBanner deviceId={deviceId} />}
      </Stack>
      <FlatList
        ref={listRef}
        data={matches}
        keyExtractor={({ ref }) => ref}
        renderItem={renderVariable}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<EmptyState {...getEmptyStateProps()} />}
      />
    </Screen>
  );
}
