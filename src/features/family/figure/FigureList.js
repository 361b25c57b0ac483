import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/Card';
import { Row, RowGroup } from '../../../ui/Row';
import { SectionTitle } from '../../../ui/SectionTitle';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { arrangeFigures, filterByGeneration } from '../model/arrangeFigures';
import { GENERATIONS } from '../model/constants';
import { getFigureLabel, listFigureDetails } from './describeFigure';
import { FigureAvatar } from './FigureAvatar';

/** The figures by generation, in the order of the canvas. Read-only without `onPressFigure`. */
export function FigureList({ figures, onPressFigure }) {
  const { t } = useTranslation();
  if (figures.length === 0) {
    return (
      <Card>
        <Text color="textSecondary">{t('family.canvas.empty')}</Text>
      </Card>
    );
  }

  const renderFigure = (figure) => (
    <Row
      key={figure.id}
      leading={<FigureAvatar figure={figure} />}
      title={figure.name}
      subtitle={[listFigureDetails(t, figure).join(' · '), figure.note].filter(Boolean).join('\n')}
      label={getFigureLabel(t, figure)}
      onPress={onPressFigure && (() => onPressFigure(figure.id))}
    />
  );

  const arrangedFigures = arrangeFigures(figures);
  return [...GENERATIONS].reverse().map((generation) => {
    const row = filterByGeneration(arrangedFigures, generation);
    return (
      row.length > 0 && (
        <Column key={generation}>
          <SectionTitle title={t(`family.generations.${generation}`)} />
          <RowGroup>{row.map(renderFigure)}</RowGroup>
        </Column>
      )
    );
  });
}
