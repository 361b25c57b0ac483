import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useExclusiveAction } from '../../components/useExclusiveAction';
import { Button } from '../../ui/Button';
import { Footnote } from '../../ui/Footnote';
import { Intro } from '../../ui/Intro';
import { IntensitySlider } from './IntensitySlider';

/** The frame of every runner. Further props go to `Screen`. */
export function ToolScreen({ kind, ...screenProps }) {
  const { t } = useTranslation();
  return <Screen title={t(`tools.kinds.${kind}`)} leading="close" {...screenProps} />;
}

/** A runner's first step: its options as `children`, an optional rating, and `onStart(intensityBefore)`. */
export function ToolSetup({ kind, title, message, caution, onStart, children }) {
  const { t } = useTranslation();
  const [intensity, setIntensity] = useState(null);
  const runExclusively = useExclusiveAction();
  const startTool = () => runExclusively(() => onStart(intensity));
  return (
    <ToolScreen kind={kind} footer={<Button label={t('tools.start')} onPress={startTool} />}>
      <Intro title={title} message={message} />
      {children}
      <IntensitySlider value={intensity} onChange={setIntensity} />
      {caution && <Footnote>{caution}</Footnote>}
    </ToolScreen>
  );
}
