import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExclusiveAction } from '../../components/useExclusiveAction';
import { useCore } from '../../core/CoreContext';
import { useFormatters } from '../../core/i18n/useFormatters';

/**
 * `sharePdf(createDocument)` shares the result of `createDocument(context)`, which may be a promise.
 * `status` is `idle`, `busy` or `failed`.
 */
export function usePdfExport() {
  const { t, i18n } = useTranslation();
  const { lock, services } = useCore();
  const formatters = useFormatters();
  const [status, setStatus] = useState('idle');
  const runExclusively = useExclusiveAction();

  async function sharePdf(createDocument) {
    setStatus('busy');
    try {
      const document = await createDocument({ t, formatters, language: i18n.language, now: new Date() });
      await lock.runWithSystemUi(() => services.pdf.sharePdf(document));
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return { status, sharePdf: (createDocument) => runExclusively(() => sharePdf(createDocument)) };
}
