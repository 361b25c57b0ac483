import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Screen } from '../../../components/Screen';
import { Button, ButtonRow } from '../../../ui/Button';
import { ProgressBar } from '../../../ui/ProgressBar';
import { FILL, Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { MOTION_DURATION_MS, SPACING } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { QUESTION_COUNT } from '../areas';
import { getResumeIndex } from '../attempts';
import { useQuestionBank } from '../useQuestionBank';
import { AnswerScale } from './AnswerScale';
import { useAnswers } from './useAnswers';

// In a shorter window, a long question in the headline size would push the scale under the footer.
const MIN_HEADLINE_WINDOW_HEIGHT = 700;

export function Questionnaire({ attempt, onRestart }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { questions } = useQuestionBank(attempt.area);
  const { answers, setAnswer, submitAnswers } = useAnswers(attempt);
  const [requestedIndex, setRequestedIndex] = useState(getResumeIndex(answers.length));
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const scrollRef = useRef(null);
  const isWindowTall = useWindowDimensions().height >= MIN_HEADLINE_WINDOW_HEIGHT;

  // Sync can replace the attempt with a version that has fewer answers.
  const index = Math.min(requestedIndex, answers.length);
  const question = questions[attempt.questionIds[index]];
  const isLast = index === QUESTION_COUNT - 1;
  useAnnouncement(question);

  function showQuestion(nextIndex) {
    setRequestedIndex(nextIndex);
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  function confirmRestart() {
    setIsConfirmingRestart(false);
    onRestart();
  }

  const restartAction = answers.length > 0 && {
    icon: 'refresh',
    label: t('assessments.run.restart'),
    onPress: () => setIsConfirmingRestart(true),
  };
  const footer = (
    <ButtonRow>
      <Button
        label={t('common.back')}
        variant="tinted"
        isDisabled={index === 0}
        onPress={() => showQuestion(index - 1)}
      />
      <Button
        label={t(isLast ? 'assessments.run.finish' : 'common.next')}
        isDisabled={index === answers.length}
        onPress={isLast ? submitAnswers : () => showQuestion(index + 1)}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={t(`assessments.areas.${attempt.area}`)}
      leading="close"
      actions={[restartAction]}
      footer={footer}
      scrollRef={scrollRef}
    >
      <Inline gap="md" style={styles.progress}>
        <ProgressBar
          label={t('assessments.run.progress')}
          fraction={(index + 1) / QUESTION_COUNT}
          style={[FILL, { backgroundColor: colors.card }]}
        />
        <Text variant="label" color="textSecondary">
          {t('common.counter', { used: index + 1, limit: QUESTION_COUNT })}
        </Text>
      </Inline>
      <View style={styles.question}>
        <Animated.View key={index} entering={FadeIn.duration(MOTION_DURATION_MS)}>
          <Text role="heading" testID="question" variant={isWindowTall ? 'headline' : 'title'}>
            {question}
          </Text>
        </Animated.View>
      </View>
      <AnswerScale key={index} value={answers[index]} onChange={(answer) => setAnswer(index, answer)} />
      {isWindowTall && <View style={styles.spacer} />}
      <ConfirmSheet
        isOpen={isConfirmingRestart}
        title={t('assessments.run.restartTitle')}
        message={t('assessments.run.restartMessage')}
        confirmLabel={t('assessments.run.restart')}
        color="primary"
        onConfirm={confirmRestart}
        onClose={() => setIsConfirmingRestart(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.sm },
  // The question takes all spare height, so the scale stays under the thumb from question to question.
  question: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.md },
  spacer: { height: 72 },
});
