import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { ANALYSIS_MAX_LENGTH } from '../../../core/ai/operations';
import { isBlank } from '../../../core/utilities/text';
import { Button, ButtonRow } from '../../../ui/Button';
import { SegmentedControl } from '../../../ui/SegmentedControl';

function MessageForm({ message, onChange, onDelete, onAddBelow, onDone }) {
  const { t } = useTranslation();
  const [fields, setFields] = useState(message);

  function changeFields(changes) {
    const nextFields = { ...fields, ...changes };
    setFields(nextFields);
    onChange(nextFields);
  }

  return (
    <>
      <SegmentedControl
        label={t('analysis.review.whoWrote')}
        options={['incoming', 'outgoing'].map((value) => ({ value, label: t(`toxicity.senders.${value}`) }))}
        value={fields.direction}
        onChange={(direction) => changeFields({ direction })}
      />
      <TextField
        label={t('analysis.review.messageLabel')}
        isLabelHidden
        multiline
        maxHeight={160}
        maxLength={ANALYSIS_MAX_LENGTH}
        value={fields.text}
        onChangeText={(text) => changeFields({ text })}
      />
      {message.id !== undefined && (
        <ButtonRow>
          <Button
            label={t('common.delete')}
            icon="delete"
            variant="tinted"
            color="danger"
            isSmall
            onPress={onDelete}
          />
          <Button
            label={t('analysis.review.addBelow')}
            icon="add"
            variant="tinted"
            isSmall
            isDisabled={isBlank(fields.text)}
            onPress={onAddBelow}
          />
        </ButtonRow>
      )}
      <Button label={t('common.done')} onPress={onDone} />
    </>
  );
}

/**
 * Edits `message`, which is null while the sheet is closed and has `previousId` instead of `id` when new.
 * `onChange` reports every edit, so that closing the sheet in any way keeps it.
 */
export function MessageSheet({ message, onClose, ...formProps }) {
  const { t } = useTranslation();
  const isNew = message?.id === undefined;
  return (
    <Sheet
      isOpen={message !== null}
      title={t(isNew ? 'analysis.review.addMessage' : 'analysis.review.editMessage')}
      onClose={onClose}
    >
      {message && <MessageForm key={message.id ?? 'new'} message={message} onDone={onClose} {...formProps} />}
    </Sheet>
  );
}
