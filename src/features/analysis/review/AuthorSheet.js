import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/Sheet';
import { Paragraph } from '../../../ui/Paragraph';
import { Row, RowGroup } from '../../../ui/Row';
import { Tile } from '../../../ui/Tile';

/** Asks which author of `pastedMessages` is the user. `onSelect` receives the name, or null for none. */
export function AuthorSheet({ pastedMessages, onSelect, onClose }) {
  const { t } = useTranslation();
  const authors = [...new Set(pastedMessages?.map(({ author }) => author))];
  return (
    <Sheet isOpen={pastedMessages !== null} title={t('analysis.authors.title')} onClose={onClose}>
      <Paragraph>{t('analysis.authors.message')}</Paragraph>
      <RowGroup>
        {authors.map((author) => (
          <Row
            key={author}
            leading={<Tile text={[...author][0]} />}
            title={author}
            onPress={() => onSelect(author)}
          />
        ))}
        <Row
          icon="close"
          color="textSecondary"
          title={t('analysis.authors.none')}
          onPress={() => onSelect(null)}
        />
      </RowGroup>
    </Sheet>
  );
}
