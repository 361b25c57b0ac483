import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Paragraph } from '../ui/Paragraph';
import { Column } from '../ui/Stack';
import { Sheet } from './Sheet';

/** Asks before an action that cannot be undone. `children` appear between the message and the buttons. */
export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  color = 'danger',
  isBusy,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const buttons = (
    <Column>
      <Button label={confirmLabel} color={color} isBusy={isBusy} onPress={onConfirm} />
      <Button label={t('common.cancel')} variant="tinted" onPress={onClose} />
    </Column>
  );
  return (
    <Sheet isOpen={isOpen} title={title} footer={buttons} onClose={onClose}>
      <Paragraph>{message}</Paragraph>
      {children}
    </Sheet>
  );
}
