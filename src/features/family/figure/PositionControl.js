import { useTranslation } from 'react-i18next';
import { useStorageAction } from '../../../components/useStorageAction';
import { useCore } from '../../../core/CoreContext';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { FILL, Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useAnnounce } from '../../../ui/useAnnouncement';
import { arrangeFigures, filterByGeneration } from '../model/arrangeFigures';
import { moveFigures } from '../model/mapRecords';
import { planStep } from '../model/placement';
import { useFigures } from '../useMapSummaries';

/** Moves a stored figure within its generation, without dragging. Each step is saved at once. */
export function PositionControl({ figure: { id, mapId, generation } }) {
  const { t } = useTranslation();
  const { records } = useCore();
  const runStorageAction = useStorageAction();
  const announce = useAnnounce();
  const figures = useFigures(mapId);
  if (!figures.some((figure) => figure.id === id)) return null;

  function describePosition(moves = []) {
    const movedFigures = figures.map((figure) => moves.find((move) => move.id === figure.id) ?? figure);
    const row = filterByGeneration(arrangeFigures(movedFigures), generation);
    const position = row.findIndex((figure) => figure.id === id) + 1;
    return t('family.figure.position', { position, total: row.length });
  }

  async function saveMoves(moves) {
    if (await runStorageAction(() => moveFigures(records, moves))) announce(describePosition(moves));
  }

  function renderStepButton(direction, icon, label) {
    const moves = planStep(figures, id, direction);
    return (
      <IconButton
        icon={icon}
        label={label}
        variant="tinted"
        color="primary"
        isDisabled={moves.length === 0}
        onPress={() => saveMoves(moves)}
      />
    );
  }

  return (
    <Card style={{ padding: SPACING.sm }}>
      <Inline>
        {renderStepButton(-1, 'back', t('family.figure.moveLeft'))}
        <Text variant="label" align="center" style={FILL}>
          {describePosition()}
        </Text>
        {renderStepButton(1, 'chevronRight', t('family.figure.moveRight'))}
      </Inline>
    </Card>
  );
}
