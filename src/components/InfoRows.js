import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../ui/Row';

/**
 * A card of explanatory rows. Each of `points` is `{name, icon, color?}`, and its texts are the strings
 * `<keyPrefix>.<name>.title` and `<keyPrefix>.<name>.message`, the latter interpolated with `values`.
 */
export function InfoRows({ keyPrefix, points, values }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {points.map(({ name, icon, color }) => (
        <Row
          key={name}
          icon={icon}
          color={color}
          title={t(`${keyPrefix}.${name}.title`)}
          subtitle={t(`${keyPrefix}.${name}.message`, values)}
        />
      ))}
    </RowGroup>
  );
}
