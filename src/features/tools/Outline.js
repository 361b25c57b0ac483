import { Row, RowGroup } from '../../ui/Row';
import { Tile } from '../../ui/Tile';

/** The numbered steps of a tool, shown before it starts. */
export function Outline({ titles, color }) {
  return (
    <RowGroup>
      {titles.map((title, index) => (
        <Row key={title} leading={<Tile text={index + 1} color={color} />} title={title} />
      ))}
    </RowGroup>
  );
}
