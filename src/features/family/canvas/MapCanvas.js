import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../../ui/tokens';
import { createCanvasLayout } from '../model/canvasLayout';
import { CanvasToolbar } from './CanvasToolbar';
import { DraggableFigureCell, StaticFigureCell } from './FigureCell';
import { GenerationRow } from './GenerationRow';
import { useFigureDrop } from './useFigureDrop';
import { useViewport } from './useViewport';

const MIN_VIEWPORT_HEIGHT = 340;
const TOOLBAR_HEIGHT = MIN_TARGET_SIZE + SPACING.xs;

function MeasuredCanvas({ figures, size: { width, height }, onPressFigure, onShowList }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const layout = useMemo(
    () => createCanvasLayout(figures, { width, height: height - TOOLBAR_HEIGHT }),
    [figures, width, height],
  );
  const { gesture, contentStyle, scale, offsetX, ...zoom } = useViewport(layout);
  const dropFigure = useFigureDrop(figures, layout);

  const renderCell = (cell) =>
    onPressFigure ? (
      <DraggableFigureCell
        key={cell.figure.id}
        cell={cell}
        scale={scale}
        requiresLongPress={zoom.isPannable}
        onPress={onPressFigure}
        onDrop={dropFigure}
      />
    ) : (
      <StaticFigureCell key={cell.figure.id} cell={cell} />
    );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View
            style={[styles.content, { width: layout.width, height: layout.height }, contentStyle]}
          >
            {layout.rows.map((row) => (
              <GenerationRow key={row.generation} row={row} scale={scale} offsetX={offsetX} />
            ))}
            {layout.cells.map(renderCell)}
          </Animated.View>
          {zoom.isPannable && onPressFigure && (
            <View aria-hidden style={styles.hint}>
              <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
                {t('family.canvas.holdHint')}
              </Text>
            </View>
          )}
        </View>
      </GestureDetector>
      <CanvasToolbar zoom={zoom} onShowList={onShowList} style={styles.toolbar} />
    </>
  );
}

/** The four generation rows with their figures, and a toolbar. Read-only without `onPressFigure`. */
export function MapCanvas(props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, setSize] = useState(null);

  function storeSize({ nativeEvent: { layout } }) {
    // A hidden screen can report an empty layout.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <View role="group" aria-label={t('family.canvas.label')} style={styles.canvas} onLayout={storeSize}>
      {size && <MeasuredCanvas {...props} size={size} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  canvas: { flexGrow: 1, minHeight: MIN_VIEWPORT_HEIGHT + TOOLBAR_HEIGHT, marginBottom: -SPACING.sm },
  viewport: { flex: 1, overflow: 'hidden', borderRadius: RADII.lg, backgroundColor: colors.card },
  content: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left' },
  toolbar: { height: TOOLBAR_HEIGHT },
  hint: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.navigationSurface,
    pointerEvents: 'none',
  },
}));
