import {Card, Text} from '../../components';

/** A report's total above its chart. */
export function SummaryCard({label, value, caption, children}) {
  return (
    <Card>
      <Text variant="secondary">{label}</Text>
      <Text variant="figureLarge">{value}</Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
      {children}
    </Card>
  );
}
