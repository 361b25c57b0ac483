import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/Card';
import { Row, RowGroup } from '../../../ui/Row';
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

  const renderRow = (kind, figure, subtitle = listFigureDetails(t, figure).join(' · ')) => (
    <Row
      key={figure.id}
      leading={<FigureAvatar figure={figure} />}
      title={figure.name}
      subtitle={subtitle}
      trailing={<Tag text={t(`family.comparison.${kind}`)} color={COLORS_BY_KIND[kind]} />}
    />
  );
  const rows = [
    ...added.map((figure) => renderRow('added', figure)),
    ...removed.map((figure) => renderRow('removed', figure)),
    ...changed.map(({ before, after, fields }) =>
      renderRow('changed', after, fields.map((field) => describeChange(t, field, before, after)).join('\n')),
    ),
  ];

  if (rows.length > 0) return <RowGroup>{rows}</RowGroup>;
  return (
    <Card>
      <Text color="textSecondary">{t('family.comparison.noFigureChanges')}</Text>
    </Card>
  );
}
