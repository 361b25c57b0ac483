import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/Row';
import { AREAS } from './areas';
import { ScoreRing } from './ScoreRing';

/** A row with the tile and name of `area`, and its `score` if it has one. Further props go to `Row`. */
export function AreaRow({ area, subtitle, score, ...rowProps }) {
  const { t } = useTranslation();
  const title = t(`assessments.areas.${area}`);
  const scoreProps = score !== undefined && {
    label: [title, t('assessments.scoreLabel', { score }), subtitle].join(', '),
    trailing: <ScoreRing score={score} color={AREAS[area].color} />,
  };
  return <Row {...AREAS[area]} title={title} subtitle={subtitle} {...scoreProps} {...rowProps} />;
}
