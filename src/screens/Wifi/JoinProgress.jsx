import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@components/atoms/IconTile';
import { Spinner } from '@components/atoms/Spinner';
import { EmptyState } from '@components/molecules/EmptyState';
import { ListGroup } from '@components/molecules/ListGroup';
import { ListRow } from '@components/molecules/ListRow';
import { useStyles } from './WifiSetupScreen.styles';

const PHASES = ['sending', 'joining'];
const PHASE_ICONS = { sending: 'bluetooth-transfer', joining: 'wifi-sync' };

function StepMarker({ index, activeIndex }) {
  const styles = useStyles();
  const isDone = index < activeIndex;
  return (
    <View style={styles.stepMarker}>
      {index === activeIndex ? (
        <Spinner />
      ) : (
        <IconTile
          round
          size={32}
          icon={isDone ? 'check' : 'dots-horizontal'}
          tone={isDone ? 'success' : 'neutral'}
        />
      )}
    </View>
  );
}

export function JoinProgress({ join: { phase, ssid } }) {
  const { t } = useTranslation('wifi');
  return (
    <>
      <EmptyState
        icon={PHASE_ICONS[phase]}
        title={t(`progress.${phase}.title`, { ssid })}
        message={t(`progress.${phase}.message`)}
      />
      <ListGroup>
        {PHASES.map((stepPhase, index) => (
          <ListRow
            key={stepPhase}
            left={<StepMarker index={index} activeIndex={PHASES.indexOf(phase)} />}
            title={t(`progress.${stepPhase}.step`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
