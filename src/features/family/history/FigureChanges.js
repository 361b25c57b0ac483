import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/Card';
import { Row, RowGroup } from '../../../ui/Row';
import { Column, Inline } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { listFigureDetails } from '../figure/describeFigure';
import { FigureAvatar } from '../figure/FigureAvatar';
import { compareFigures } from '../model/compareFigures';
import { MARKS } from '../model/figureFields';

const COLORS_BY_KIND = { added: 'low', removed: 'high', changed: 'primary' };

function describeChange(t, field, before, after) {
  if (MARKS.includes(field))
    return t(`family.comparison.changes.${field}${after[field] ? 'Added' : 'Removed'}`);
  const formatValue = (figure) =>
    field === 'generation'
      ? t(`family.generations.${figure.generation}`)
      : figure[field] || t('family.comparison.changes.emptyValue');
  return t(`family.comparison.changes.${field}`, { before: formatValue(before), after: formatValue(after) });
}

export function FigureChanges({ earlierFigures, laterFigures }) {
  const { t } = useTranslation();
  const { added, removed, changed } = compareFigures(earlierFigures, laterFigures);

  const renderRow = (figure, subtitle = listFigureDetails(t, figure).join(' · ')) => (
    <Row key={figure.id} leading={<FigureAvatar figure={figure} />} title={figure.name} subtitle={subtitle} />
  );
  const groups = Object.entries({
    added: added.map((figure) => renderRow(figure)),
    removed: removed.map((figure) => renderRow(figure)),
    changed: changed.map(({ before, after, fields }) =>
      renderRow(after, fields.map((field) => describeChange(t, field, before, after)).join('\n')),
    ),
  }).filter(([, rows]) => rows.length > 0);

  if (groups.length > 0) {
    return groups.map(([kind, rows]) => (
      <Column key={kind} gap="sm">
        <Inline>
          <Tag text={t(`family.comparison.${kind}`)} color={COLORS_BY_KIND[kind]} />
        </Inline>
        <RowGroup>{rows}</RowGroup>
      </Column>
    ));
  }
  return (
    <Card>
      <Text color="textSecondary">{t('family.comparison.noFigureChanges')}</Text>
    </Card>
  );
}
