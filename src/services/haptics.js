import * as Haptics from 'expo-haptics';

import { runBestEffort } from './runBestEffort';

const FEEDBACK_BY_CUE = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const haptics = {
  play(cue) {
    runBestEffort('haptics.play', FEEDBACK_BY_CUE[cue]);
  },
};
