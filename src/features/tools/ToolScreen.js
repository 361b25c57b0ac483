import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useExclusiveAction } from '../../components/useExclusiveAction';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Intro } from '../../ui/Intro';
import { IntensitySlider } from './IntensitySlider';

/** The frame of every runner. Further props go to `Screen`. */
export function ToolScreen({ kind, ...screenProps }) {
  const { t } = useTranslation();
  return <Screen title={t(`tools.kinds.${kind}`)} leading="close" {...screenProps} />;
}

/**
 * A runner's first step, which ends with `onStart(intensityBefore)`. `caution` and the optional rating precede
 * the options in `children`, so that a small screen shows them without scrolling.
 */
export function ToolSetup({ kind, title, message, caution, onStart, children }) {
  const { t } = useTranslation();
  const [intensity, setIntensity] = useState(null);
  const runExclusively = useExclusiveAction();
  const startTool = () => runExclusively(() => onStart(intensity));
  return (
    <ToolScreen kind={kind} footer={<Button label={t('tools.start')} onPress={startTool} />}>
      <Intro title={title} message={message} />
      {caution && <Banner icon="shield" message={caution} />}
      <IntensitySlider value={intensity} onChange={setIntensity} />
      {children}
    </ToolScreen>
  );
}
