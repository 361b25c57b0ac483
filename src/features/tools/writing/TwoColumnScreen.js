import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { isBlank } from '../../../core/utilities/text';
import { Button } from '../../../ui/Button';
import { Footnote } from '../../../ui/Footnote';
import { Intro } from '../../../ui/Intro';
import { ChoiceRow, RowGroup } from '../../../ui/Row';
import { SectionTitle } from '../../../ui/SectionTitle';
import { Column, FILL, Inline } from '../../../ui/Stack';
import { useToast } from '../../../ui/Toast';
import { ToolScreen, ToolSetup } from '../ToolScreen';
import { EditorField, IntensityAfterField } from './EditorField';
import { hasText, isWithinLimits, MAX_PAIR_COUNT } from './textRules';
import { useCloseForm } from './useCloseForm';
import { useEditorValue } from './useEditor';
import { WritingTool } from './WritingTool';

const TEMPLATES = ['alternatives', 'facts', 'control', 'decision', 'free'];
const SIDES = ['left', 'right'];
const SIDE_BY_SIDE_MIN_WIDTH = 600;

const isPairBlank = (pair) => isBlank(pair.left) && isBlank(pair.right);
const getNextPairId = (pairs) => Math.max(0, ...pairs.map((pair) => pair.id)) + 1;
const createPair = (pairs) => ({ id: getNextPairId(pairs), left: '', right: '' });

function TwoColumnSetup({ onStart }) {
  const { t } = useTranslation();
  const [template, setTemplate] = useState(TEMPLATES[0]);
  return (
    <ToolSetup
      kind="two_column"
      title={t('tools.twoColumn.title')}
      message={t('tools.twoColumn.message')}
      onStart={(intensityBefore) =>
        onStart({ intensityBefore, payload: { template, pairs: [createPair([])] } })
      }
    >
      <RowGroup role="radiogroup" aria-label={t('tools.kinds.two_column')}>
        {TEMPLATES.map((name) => (
          <ChoiceRow
            key={name}
            title={t(`tools.twoColumn.templates.${name}.title`)}
            isSelected={name === template}
            onPress={() => setTemplate(name)}
          />
        ))}
      </RowGroup>
    </ToolSetup>
  );
}

function PairFields({ editor, pairId, number, isRequired, onRemove }) {
  const { t } = useTranslation();
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  const Layout = isWide ? Inline : Column;
  const removeAction = onRemove && {
    label: t('common.delete'),
    accessibilityLabel: t('tools.twoColumn.remove', { number }),
    onPress: onRemove,
  };

  function renderField(side) {
    const column = t(`tools.twoColumn.templates.${editor.baseSession.payload.template}.${side}`);
    function changeText(text) {
      const { pairs } = editor.getSession().payload;
      editor.updatePayload({
        pairs: pairs.map((pair) => (pair.id === pairId ? { ...pair, [side]: text } : pair)),
      });
    }
    return (
      <View key={side} style={isWide && FILL}>
        <EditorField
          editor={editor}
          label={column}
          aria-label={t('tools.twoColumn.column', { column, number })}
          isRequired={isRequired && side === 'left'}
          // The selector of a removed pair runs once more before its field unmounts.
          select={({ payload }) => payload.pairs.find((pair) => pair.id === pairId)?.[side] ?? ''}
          onChangeText={changeText}
        />
      </View>
    );
  }

  return (
    <>
      <SectionTitle title={t('tools.twoColumn.pair', { number })} action={removeAction} />
      <Layout gap="sm" align="stretch">
        {SIDES.map(renderField)}
      </Layout>
    </>
  );
}

function TwoColumnForm({ editor }) {
  const { t } = useTranslation();
  const closeForm = useCloseForm();
  const showToast = useToast();
  const [isTextRequired, setIsTextRequired] = useState(false);
  const joinedPairIds = useEditorValue(editor, ({ payload }) => payload.pairs.map((pair) => pair.id).join());
  const pairIds = joinedPairIds.split(',').map(Number);
  const getPairs = () => editor.getSession().payload.pairs;

  function removePair(index) {
    const removedPair = getPairs()[index];
    editor.updatePayload({ pairs: getPairs().filter((pair) => pair !== removedPair) });
    if (isPairBlank(removedPair)) return;
    function restorePair() {
      const pairs = getPairs();
      const restoredPair = { ...removedPair, id: getNextPairId(pairs) };
      editor.updatePayload({ pairs: [...pairs.slice(0, index), restoredPair, ...pairs.slice(index)] });
    }
    showToast({
      message: t('tools.twoColumn.removed'),
      action: { label: t('common.undo'), onPress: restorePair },
    });
  }

  async function finishSession() {
    const session = editor.getSession();
    setIsTextRequired(!hasText(session));
    if (!hasText(session)) return;
    if (!isWithinLimits(session)) {
      showToast({ icon: 'alert', message: t('tools.twoColumn.tooLong') });
      return;
    }
    const payload = { ...session.payload, pairs: session.payload.pairs.filter((pair) => !isPairBlank(pair)) };
    if (await editor.save({ state: 'done', payload })) closeForm(session.id);
  }

  return (
    <ToolScreen kind="two_column" footer={<Button label={t('tools.finish')} onPress={finishSession} />}>
      <Intro title={t(`tools.twoColumn.templates.${editor.baseSession.payload.template}.title`)} />
      {pairIds.map((pairId, index) => (
        <PairFields
          key={pairId}
          editor={editor}
          pairId={pairId}
          number={index + 1}
          isRequired={isTextRequired && index === 0}
          onRemove={pairIds.length > 1 && (() => removePair(index))}
        />
      ))}
      {pairIds.length < MAX_PAIR_COUNT ? (
        <Button
          label={t('tools.twoColumn.add')}
          icon="add"
          variant="tinted"
          onPress={() => editor.updatePayload({ pairs: [...getPairs(), createPair(getPairs())] })}
        />
      ) : (
        <Footnote>{t('tools.twoColumn.limit', { limit: MAX_PAIR_COUNT })}</Footnote>
      )}
      <IntensityAfterField editor={editor} />
    </ToolScreen>
  );
}

export function TwoColumnScreen() {
  return <WritingTool kind="two_column" Setup={TwoColumnSetup} Form={TwoColumnForm} />;
}
