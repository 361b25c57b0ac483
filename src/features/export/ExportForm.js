import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row, RowGroup } from '../../ui/Row';
import { usePdfExport } from './usePdfExport';

/**
 * The screen around the options of an export. `createDocument(context)` builds the PDF's content.
 * `blockingMessage` says why it cannot be shared; like a failure, it shows beside the button.
 */
export function ExportForm({ createDocument, blockingMessage, children }) {
  const { t } = useTranslation();
  const { status, sharePdf } = usePdfExport();

  const footer = (
    <>
      {Boolean(blockingMessage) && <Banner message={blockingMessage} />}
      {status === 'failed' && !blockingMessage && (
        <Banner
          icon="alert"
          color="danger"
          title={t('export.failedTitle')}
          message={t('export.failedMessage')}
        />
      )}
      <Button
        label={t('export.share')}
        icon="share"
        isBusy={status === 'busy'}
        isDisabled={Boolean(blockingMessage)}
        onPress={() => sharePdf(createDocument)}
      />
    </>
  );

  return (
    <Screen title={t('export.title')} footer={footer}>
      <RowGroup>
        <Row
          icon="lock"
          color="moderate"
          title={t('export.unprotectedTitle')}
          subtitle={t('export.unprotectedMessage')}
        />
      </RowGroup>
      {children}
    </Screen>
  );
}
