import { Card } from '../../components/Card.js';
import { Column } from '../../components/Layout.js';
import { Heading, Paragraph } from '../../components/Text.js';

export function SectionCard({ title, body }) {
  return (
    <Card>
      <Column gap="xs">
        <Heading>{title}</Heading>
        <Paragraph selectable>{body}</Paragraph>
      </Column>
    </Card>
  );
}
