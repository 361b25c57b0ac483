import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Screen } from '../../components/Screen';
import { useRequirePremium } from '../../components/usePremium';
import { Button, ButtonRow } from '../../ui/Button';
import { FamilyPremiumPreview } from './FamilyPremiumPreview';
import { FigureSheet } from './figure/FigureSheet';
import { FigureView, useListPreference } from './FigureView';
import { LevelStepper } from './LevelStepper';
import { MapSheets } from './maps/MapSheets';
import { LEVELS, MAX_FIGURE_COUNT } from './model/constants';
import { useFigureLimitToast } from './useFigureLimitToast';
import { useFigures } from './useMapSummaries';

// Below this window height, buttons under the canvas would be hidden by the tab bar.
const MIN_REGULAR_HEIGHT = 720;

export function MapScreen({ map, maps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePremium = useRequirePremium();
  const showFigureLimit = useFigureLimitToast();
  const mapId = map.id;
  const figures = useFigures(mapId);
  const [level, setLevel] = useState(LEVELS[0]);
  const [isListShown, setIsListShown] = useListPreference();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const areButtonsFirst = isCompact || isListShown;
  // A sheet belongs to the map that it was opened for, and closes when sync deletes that map.
  const [sheet, setSheet] = useState(null);
  const openSheet = sheet?.mapId === mapId ? sheet.name : null;
  const changeSheet = useCallback((name, figureId) => setSheet({ mapId, name, figureId }), [mapId]);
  // A sheet can report its dismissal after the next one has opened.
  const closeSheet = (name) => setSheet((current) => (current?.name === name ? null : current));
  const editFigure = useCallback((figureId) => changeSheet('figure', figureId), [changeSheet]);

  async function addFigure() {
    if (figures.length >= MAX_FIGURE_COUNT) showFigureLimit();
    else if (await requirePremium('family')) changeSheet('figure');
  }

  async function startReading() {
    if (await requirePremium('family')) navigation.navigate('FamilyReading', { mapId, level });
  }

  const buttons = (
    <ButtonRow>
      <Button
        label={t('family.figure.add')}
        icon="add"
        variant="tinted"
        isSmall={isCompact}
        onPress={addFigure}
      />
      <Button label={t('family.reading.start')} isSmall={isCompact} onPress={startReading} />
    </ButtonRow>
  );

  return (
    <>
      <Screen
        title={map.title}
        titleAction={{
          label: t('family.maps.open', { title: map.title }),
          onPress: () => changeSheet('menu'),
        }}
        actions={[
          {
            icon: 'history',
            label: t('family.history.title'),
            onPress: () => navigation.navigate('FamilyHistory', { mapId, level }),
          },
        ]}
      >
        <FamilyPremiumPreview />
        <LevelStepper level={level} onChange={setLevel} />
        {areButtonsFirst && buttons}
        <FigureView
          key={mapId}
          figures={figures}
          isListShown={isListShown}
          onChangeView={setIsListShown}
          onPressFigure={editFigure}
        />
        {!areButtonsFirst && buttons}
      </Screen>
      <FigureSheet
        isOpen={openSheet === 'figure'}
        mapId={mapId}
        figureId={sheet?.figureId}
        onClose={() => closeSheet('figure')}
      />
      <MapSheets
        map={map}
        maps={maps}
        openSheet={openSheet}
        onOpenSheet={changeSheet}
        onCloseSheet={closeSheet}
      />
    </>
  );
}
