import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseTranscript } from '../../../core/ai/transcript';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { withOpacity } from '../../../ui/colors';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { PATTERN_COLORS } from '../../../ui/toxicityColors';
import { splitByQuotes } from './splitByQuotes';

const COLLAPSED_LINE_COUNT = 12;

/** The analysed text, with its quotes highlighted and underlined. */
export function SourceText({ sourceText, quotes }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const messages = parseTranscript(sourceText);
  const quoteLines = quotes.flatMap((quote) =>
    parseTranscript(quote.text).map(({ text }) => ({ ...quote, text })),
  );
  const getHighlight = (pattern) => ({
    backgroundColor: withOpacity(colors[PATTERN_COLORS[pattern]], 0.2),
    textDecorationLine: 'underline',
  });

  function renderMessage({ direction, text }, messageIndex) {
    const messageQuotes = quoteLines.filter(
      ({ sender }) => sender === direction || sender === 'both' || sender === 'unknown',
    );
    return (
      <Text key={messageIndex}>
        {direction !== 'unknown' && (
          <Text weight="bold" color={direction === 'outgoing' ? 'primary' : 'textSecondary'}>
            {`${t(`toxicity.senders.${direction}`)}: `}
          </Text>
        )}
        {splitByQuotes(text, messageQuotes).map((segment, index) => (
          <Text key={index} style={segment.pattern && getHighlight(segment.pattern)}>
            {segment.text}
          </Text>
        ))}
      </Text>
    );
  }

  const isCollapsed = !isExpanded && messages.length > COLLAPSED_LINE_COUNT;
  return (
    <Card gap="sm">
      {(isCollapsed ? messages.slice(0, COLLAPSED_LINE_COUNT) : messages).map(renderMessage)}
      {isCollapsed && (
        <Button
          label={t('analysis.report.showAll')}
          variant="tinted"
          isSmall
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
