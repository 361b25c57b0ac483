import { useTranslation } from 'react-i18next';
import { SafetyCard } from '../../../components/safety/SafetyCard';
import { useFormatters } from '../../../core/i18n/useFormatters';
import { Card, Divider } from '../../../ui/Card';
import { Footnote } from '../../../ui/Footnote';
import { SectionTitle } from '../../../ui/SectionTitle';
import { Column, Inline } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { PATTERN_COLORS } from '../../../ui/toxicityColors';
import { Gauge } from './Gauge';
import { listPatternAdvice } from './reportAdvice';
import { SourceText } from './SourceText';

function QuoteCard({ quote: { text, pattern, explanation, sender } }) {
  const { t } = useTranslation();
  return (
    <Card accessible gap="sm">
      <Inline justify="space-between">
        <Tag
          text={t(pattern === 'none' ? 'toxicity.loadedWording' : `toxicity.patterns.${pattern}`)}
          color={PATTERN_COLORS[pattern]}
        />
        {sender !== 'unknown' && (
          <Text variant="label" color="textSecondary">
            {t(`toxicity.senders.${sender}`)}
          </Text>
        )}
      </Inline>
      <Column gap="xs">
        <Text variant="lead" weight="semibold">
          {t('toxicity.quote', { text })}
        </Text>
        <Text variant="label" color="textSecondary">
          {explanation}
        </Text>
      </Column>
    </Card>
  );
}

function PatternCard({ pattern, adviceKey }) {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <Text role="heading" weight="bold" color={PATTERN_COLORS[pattern]}>
        {t(`toxicity.patterns.${pattern}`)}
      </Text>
      <Text variant="label">{t(`analysis.meanings.${pattern}`)}</Text>
      <Divider />
      <Text variant="label" weight="bold">
        {t('analysis.report.whatCanHelp')}
      </Text>
      <Text variant="label" color="textSecondary">
        {t(`analysis.advice.${adviceKey}`)}
      </Text>
    </Card>
  );
}

export function ReportContent({ report }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { score, band, dominantPattern, summary, quotes } = report;
  return (
    <>
      <Card>
        <Gauge score={score} band={band} />
        <Divider />
        <Column gap="xs">
          <Text variant="caption" color="textSecondary">
            {t('toxicity.mainPattern')}
          </Text>
          <Text role="heading" variant="title">
            {t(`toxicity.patterns.${dominantPattern}`)}
          </Text>
          <Text variant="label" color="textSecondary">
            {summary}
          </Text>
        </Column>
      </Card>
      <SafetyCard flags={report.safetyFlags} />
      {quotes.length > 0 && <SectionTitle title={t('toxicity.quotesTitle')} />}
      {quotes.map((quote, index) => (
        <QuoteCard key={index} quote={quote} />
      ))}
      <SectionTitle title={t('analysis.report.whatItMeans')} />
      {listPatternAdvice(report).map((advice) => (
        <PatternCard key={advice.pattern} {...advice} />
      ))}
      <SectionTitle title={t('toxicity.sourceTitle')} />
      <SourceText sourceText={report.sourceText} quotes={quotes} />
      <Footnote>{`${formatDayAndTime(report.createdAt)} · ${t('toxicity.disclaimer')}`}</Footnote>
    </>
  );
}
