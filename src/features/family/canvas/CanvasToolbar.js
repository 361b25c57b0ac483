import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { Inline, SHRINK } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { DifficultFateMark, ExcludedMark } from '../figure/FigureAvatar';

function LegendItem({ mark, children }) {
  const { t } = useTranslation();
  return (
    <Inline gap="xs" style={SHRINK}>
      {children}
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={SHRINK}
      >
        {t(`family.marks.${mark}.name`)}
      </Text>
    </Inline>
  );
}

export function CanvasToolbar({ zoom, onShowList, style }) {
  const { t } = useTranslation();
  const renderButton = (icon, name, onPress, isDisabled) => (
    <IconButton
      icon={icon}
      color="textSecondary"
      label={t(`family.canvas.${name}`)}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
  return (
    <Inline gap="xs" style={style}>
      <Inline aria-hidden wraps style={styles.legend}>
        <LegendItem mark="excluded">
          <ExcludedMark />
        </LegendItem>
        <LegendItem mark="difficultFate">
          <DifficultFateMark />
        </LegendItem>
      </Inline>
      {renderButton('zoomOut', 'zoomOut', zoom.zoomOut, !zoom.isPannable)}
      {renderButton('zoomIn', 'zoomIn', zoom.zoomIn, !zoom.canZoomIn)}
      {renderButton('list', 'showList', onShowList)}
    </Inline>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1, columnGap: SPACING.md, rowGap: 0, paddingLeft: SPACING.lg },
});
