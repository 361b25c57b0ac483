import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../ui/Button';
import { MapCanvas } from './canvas/MapCanvas';
import { FigureList } from './figure/FigureList';

// The canvas cannot follow large system text, so from this scale the list shows first.
const LIST_FONT_SCALE = 1.5;

/** Returns `[isListShown, setIsListShown]`. */
export function useListPreference() {
  const { fontScale } = useWindowDimensions();
  return useState(fontScale >= LIST_FONT_SCALE);
}

/** Figures on the canvas or as a list, with a switch between the two. Read-only without `onPressFigure`. */
export function FigureView({ figures, isListShown, onChangeView, onPressFigure }) {
  const { t } = useTranslation();
  if (!isListShown) {
    return (
      <MapCanvas figures={figures} onPressFigure={onPressFigure} onShowList={() => onChangeView(true)} />
    );
  }
  return (
    <>
      <Button
        label={t('family.canvas.showMap')}
        icon="family"
        variant="tinted"
        isSmall
        onPress={() => onChangeView(false)}
      />
      <FigureList figures={figures} onPressFigure={onPressFigure} />
    </>
  );
}
