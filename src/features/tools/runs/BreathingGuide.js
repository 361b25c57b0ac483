import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useInterruption } from '../../../components/useInterruption';
import { useCore } from '../../../core/CoreContext';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { RADII, SPACING } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { getNewDraftKey } from '../draftKeys';
import { Dial } from './Dial';
import { BREATHING_PHASES, getBreathingPosition, isRunning, pauseRun } from './run';
import { useBreathingAnimation } from './useBreathingAnimation';

// In a shorter window, a long phase name at headline size would overflow the exhaled orb.
const HEADLINE_MIN_WINDOW_HEIGHT = 740;
const HAPTIC_CUES = { inhale: 'medium', hold: 'selection', exhale: 'light' };

function PhaseStrip({ phaseName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.strip}>
      {BREATHING_PHASES.map(({ name }) => (
        <View key={name} style={[styles.phase, name === phaseName && styles.currentPhase]}>
          <Text
            variant="label"
            weight="bold"
            align="center"
            color={name === phaseName ? 'onPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
          >
            {t(`tools.breathing.phases.${name}.step`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function BreathingGuide({ run, elapsedSec, onChange }) {
  const { t } = useTranslation();
  const { services, drafts } = useCore();
  const styles = useStyles();
  const hasLargeOrb = useWindowDimensions().height >= HEADLINE_MIN_WINDOW_HEIGHT;
  const animation = useBreathingAnimation(run, elapsedSec);
  const { completedCycleCount, phaseName, remainingSec } = getBreathingPosition(elapsedSec);
  const isPaused = !isRunning(run);
  const instruction = t(isPaused ? 'tools.run.paused' : `tools.breathing.phases.${phaseName}.instruction`);

  useAnnouncement(instruction);
  useInterruption(() => onChange(pauseRun(run, Date.now())));
  useEffect(() => {
    if (!isPaused) services.haptics.play(HAPTIC_CUES[phaseName]);
  }, [services, phaseName, isPaused]);

  // The checkpoint is a paused run, so the time after a process death is not counted.
  useEffect(() => {
    drafts.set(getNewDraftKey('breathing'), pauseRun(run, Date.now()));
  }, [drafts, run, elapsedSec]);

  return (
    <>
      <Dial label={instruction} {...animation}>
        <Text variant={hasLargeOrb ? 'headline' : 'title'} color="onPrimary" maxFontSizeMultiplier={1}>
          {t(isPaused ? 'tools.run.paused' : `tools.breathing.phases.${phaseName}.name`)}
        </Text>
        <Text variant="title" color="onPrimary" maxFontSizeMultiplier={1.2}>
          {remainingSec}
        </Text>
      </Dial>
      <PhaseStrip phaseName={phaseName} />
      <Text variant="label" color="textSecondary" align="center" style={styles.cycle}>
        {t('tools.breathing.cycle', {
          number: completedCycleCount + 1,
          total: run.session.payload.cycleCount,
        })}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
  phase: { flex: 1, minHeight: 40, justifyContent: 'center', borderRadius: RADII.pill },
  currentPhase: { backgroundColor: colors.primary },
  cycle: { marginBottom: SPACING.xxl },
}));
