import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Stack } from '@components/atoms/Stack';
import { ListGroupItem } from '@components/molecules/ListGroupItem';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { Screen } from '@components/organisms/Screen';
import { selectOwnForces } from '@domain/forces';
import { countStatuses, findNextUntested, POINT_KINDS } from '@domain/points';
import { useConnectOnOpen } from '@hooks/useConnectOnOpen';
import { useSessionState } from '@hooks/useDeviceSession';
import { useLeaveGuard } from '@hooks/useDiscardPrompt';
import { useLivePoints } from '@hooks/useLivePoints';
import { usePoints } from '@hooks/usePoints';
import { useSessionCommands } from '@hooks/useSessionCommands';
import { ConnectionBanner } from '@screens/Session/ConnectionBanner';
import { SessionToolbar } from '@screens/Session/SessionToolbar';
import { CommissioningProgress } from './CommissioningProgress';
import { EndedForceBanner } from './EndedForceBanner';
import { ForceBanner } from './ForceBanner';
import { NoPointsState } from './NoPointsState';
import { useStyles } from './PointListScreen.styles';
import { PointRow } from './PointRow';

function groupByKind(points) {
  return POINT_KINDS.map((kind) => ({
    key: kind,
    data: points.filter((point) => point.kind === kind),
  })).filter(({ data }) => data.length > 0);
}

export function PointListScreen({ navigation, route }) {
  const { deviceId } = route.params;
  const { t } = useTranslation('points');
  const styles = useStyles();
  const points = usePoints(deviceId);
  const sections = useMemo(() => groupByKind(points ?? []), [points]);
  const hasOwnForces = useSessionState(
    deviceId,
    ({ forces }) => selectOwnForces(forces).length > 0,
  );
  const { resolveForces } = useSessionCommands();
  useConnectOnOpen(deviceId);
  useLivePoints(deviceId);
  useLeaveGuard(hasOwnForces, () => resolveForces([deviceId], 'leave'));

  const openPoint = useCallback(
    (channel) => navigation.navigate('PointDetail', { deviceId, channel }),
    [navigation, deviceId],
  );

  if (sections.length === 0) {
    return (
      <Screen toolbar={<SessionToolbar deviceId={deviceId} />}>
        <ForceBanner deviceId={deviceId} />
        <NoPointsState deviceId={deviceId} isLoading={points === undefined} />
      </Screen>
    );
  }

  const nextPoint = findNextUntested(points);

  function renderSectionHeader({ section }) {
    const { ok, inUse } = countStatuses(section.data);
    return (
      <SectionHeader
        title={`${section.key} · ${t(`kinds.${section.key}`)}`}
        detail={t('sectionProgress', { ok, total: inUse })}
        style={styles.sectionHeader}
      />
    );
  }

  return (
    <Screen
      scrollable={false}
      toolbar={
        <SessionToolbar deviceId={deviceId}>
          <CommissioningProgress counts={countStatuses(points)} />
        </SessionToolbar>
      }
      footer={
        <>
          <Button
            fill={!nextPoint}
            variant={nextPoint ? 'outlined' : 'primary'}
            icon="file-document-outline"
            label={t('report')}
            onPress={() => navigation.navigate('Report', { deviceId })}
          />
          {nextPoint ? (
            <Button
              fill
              icon="arrow-right"
              label={t('nextUntested')}
              onPress={() => openPoint(nextPoint.channel)}
            />
          ) : null}
        </>
      }
    >
      <ForceBanner deviceId={deviceId} style={styles.pinnedBanner} />
      <SectionList
        sections={sections}
        keyExtractor={({ channel }) => String(channel)}
        stickySectionHeadersEnabled={false}
        initialNumToRender={24}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Stack>
            <ConnectionBanner deviceId={deviceId} style={styles.banner} />
            <EndedForceBanner deviceId={deviceId} points={points} style={styles.banner} />
          </Stack>
        }
        renderSectionHeader={renderSectionHeader}
        renderItem={({ item, index, section }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <PointRow deviceId={deviceId} point={item} onOpen={openPoint} />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}
