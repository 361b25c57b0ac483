import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { createPreview } from '../../../core/utilities/text';

/** Picks one of the `parts` of a conversation that is too long, listed latest first. */
export function PartSheet({ parts, partIndex, ...sheetProps }) {
  const { t } = useTranslation();
  const options = parts.map((messages, index) => ({
    value: index,
    title: t(index === parts.length - 1 ? 'analysis.parts.latest' : 'analysis.parts.name', {
      number: index + 1,
    }),
    subtitle: t('analysis.parts.preview', {
      count: messages.length,
      preview: createPreview(messages[0].text, 50),
    }),
  }));
  return (
    <ChoiceSheet
      title={t('analysis.parts.title')}
      options={options.reverse()}
      value={partIndex}
      {...sheetProps}
    />
  );
}
