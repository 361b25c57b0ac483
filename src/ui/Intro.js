import { Paragraph } from './Paragraph';
import { Column } from './Stack';

/** The large heading at the top of a screen, with a line under it. */
export function Intro({ title, message }) {
  return (
    <Column gap="xs">
      <Paragraph role="heading" variant="headline" color="text">
        {title}
      </Paragraph>
      {Boolean(message) && <Paragraph variant="label">{message}</Paragraph>}
    </Column>
  );
}
