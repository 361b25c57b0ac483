import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TOOL_KINDS } from '../../../components/toolKinds';
import { describeSubscales, getScoreLevel } from '../../../core/assessments/results';
import { useFormatters } from '../../../core/i18n/useFormatters';
import { Footnote } from '../../../ui/Footnote';
import { Row, RowGroup } from '../../../ui/Row';
import { SectionTitle } from '../../../ui/SectionTitle';
import { recommendTools } from '../scoring';
import { useQuestionBank } from '../useQuestionBank';
import { ScoreCard } from './ScoreCard';

// A low score here can come from pressure or isolation that someone else imposes.
const HELP_SUBSCALE_IDS = ['spotting_pressure', 'letting_support_in'];

export function ResultContent({ attempt, onOpenTool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatters();
  const { area, total, subscaleScores } = attempt;
  const bank = useQuestionBank(area);
  const subscales = describeSubscales(attempt, bank);
  const isHelpOffered = subscales.some(({ id, level }) => level === 'low' && HELP_SUBSCALE_IDS.includes(id));

  return (
    <>
      <ScoreCard attempt={attempt} reading={bank.readings[getScoreLevel(total)]} subscales={subscales} />
      {isHelpOffered && (
        <RowGroup>
          <Row
            icon="heart"
            color="cyan"
            title={t('assessments.result.helpTitle')}
            subtitle={t('assessments.result.helpMessage')}
            onPress={() => navigation.navigate('Help')}
          />
        </RowGroup>
      )}
      <SectionTitle title={t('assessments.result.toolsTitle')} />
      <RowGroup>
        {recommendTools(area, subscaleScores).map(({ kind, subscaleId }) => (
          <Row
            key={kind}
            icon={TOOL_KINDS[kind].icon}
            color={TOOL_KINDS[kind].color}
            title={t(`tools.kinds.${kind}`)}
            subtitle={t('assessments.result.toolReason', { subscale: bank.subscales[subscaleId].name })}
            onPress={() => onOpenTool(kind)}
          />
        ))}
      </RowGroup>
      <Footnote>{t('common.notDiagnosis')}</Footnote>
      <SectionTitle title={t('assessments.result.readingsTitle')} />
      <RowGroup>
        {subscales.map(({ id, name, reading }) => (
          <Row key={id} title={name} subtitle={reading} />
        ))}
      </RowGroup>
      <RowGroup>
        <Row
          icon="chart"
          title={t('assessments.result.seeTrend')}
          onPress={() => navigation.navigate('TestHistory', { area }, { pop: true })}
        />
      </RowGroup>
      <Footnote>{formatDayAndTime(attempt.completedAt)}</Footnote>
    </>
  );
}
