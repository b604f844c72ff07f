import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '@components/atoms/AppText';
import { SegmentedToggle } from '@components/atoms/SegmentedToggle';
import { DeviceIllustration } from '@components/molecules/DeviceIllustration';
import { EmptyState } from '@components/molecules/EmptyState';
import { ListGroupItem } from '@components/molecules/ListGroupItem';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { useDevices } from '@hooks/useDevices';
import { SERVICES } from '@manufacturer/models';
import { ScanRow } from './ScanRow';
import { useStyles } from './ScanScreen.styles';

const NOTHING_FOUND_AFTER_MS = 10_000;
const FILTERS = ['all', ...SERVICES.map(({ kind }) => kind)];

function NoResults() {
  const { t } = useTranslation('devices');
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), NOTHING_FOUND_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!hasTimedOut) {
    return <EmptyState busy title={t('scan.waiting.title')} message={t('scan.waiting.message')} />;
  }
  return (
    <EmptyState
      illustration={<DeviceIllustration width={180} />}
      title={t('scan.nothingFound.title')}
      message={t('scan.nothingFound.message')}
    />
  );
}

/** Ids only, so that a new signal strength renders its own row and not the list. */
function useBleIds(resultStore, supportStatus, filter) {
  const isListed = (result) =>
    result.supportStatus === supportStatus && (filter === 'all' || result.kind === filter);
  return useStore(
    resultStore,
    useShallow(({ devices }) => devices.filter(isListed).map(({ bleId }) => bleId)),
  );
}

export function ScanResults({ resultStore, onSelect, onTouchStart, onTouchEnd }) {
  const { t } = useTranslation('devices');
  const styles = useStyles();
  const [filter, setFilter] = useState('all');
  const savedSerials = new Set(useDevices().map(({ serial }) => serial));
  const sections = [
    { key: 'supported', data: useBleIds(resultStore, 'supported', filter) },
    { key: 'unsupported', data: useBleIds(resultStore, 'unsupported', filter) },
  ].filter(({ data }) => data.length > 0);

  return (
    <>
      <View style={styles.filters}>
        <SegmentedToggle
          label={t('scan.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`scan.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <SectionList
        sections={sections}
        keyExtractor={(bleId) => bleId}
        stickySectionHeadersEnabled={false}
        initialNumToRender={20}
        contentContainerStyle={styles.list}
        onTouchStart={onTouchStart}
        onTouchEnd={onTouchEnd}
        onTouchCancel={onTouchEnd}
        renderSectionHeader={({ section }) => (
          <SectionHeader
            title={t(`scan.sections.${section.key}`)}
            detail={section.data.length}
            style={styles.sectionHeader}
          />
        )}
        renderItem={({ item, index, section }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <ScanRow
              resultStore={resultStore}
              bleId={item}
              savedSerials={savedSerials}
              onSelect={onSelect}
            />
          </ListGroupItem>
        )}
        ListEmptyComponent={NoResults}
        ListFooterComponent={
          sections.length > 0 ? (
            <AppText variant="caption" color="textSecondary" align="center" style={styles.footnote}>
              {t('scan.footnote')}
            </AppText>
          ) : null
        }
      />
    </>
  );
}
