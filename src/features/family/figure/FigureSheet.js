import { useTranslation } from 'react-i18next';
import { LoadError } from '../../../components/LoadStates';
import { Sheet } from '../../../components/Sheet';
import { useRecord } from '../../../core/records/useRecord';
import { Paragraph } from '../../../ui/Paragraph';
import { COLLECTION } from '../model/mapRecords';
import { FigureForm } from './FigureForm';

/** Edits the figure `figureId`, or adds one without it. */
export function FigureSheet({ isOpen, mapId, figureId, onClose }) {
  const { t } = useTranslation();
  const { record, status, retry } = useRecord(COLLECTION, figureId);

  function renderContent() {
    if (!figureId || record)
      return <FigureForm key={figureId} mapId={mapId} figure={record} onDone={onClose} />;
    if (status === 'error') return <LoadError onRetry={retry} />;
    return <Paragraph>{t('common.missingMessage')}</Paragraph>;
  }

  return (
    <Sheet
      isOpen={isOpen && status !== 'loading'}
      title={t(figureId ? 'family.figure.edit' : 'family.figure.add')}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}
