import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { shadows } from '../theme/shadows';
import { tw } from '../theme/tw';
import { Text } from './Text';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  const look = tw`gap-3 rounded-card border border-white bg-card p-4`;
  return <View style={[look, shadows.card, style]} {...rest} />;
}

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** Rows on one card, with a line between them and a heading above. */
export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  return (
    <View style={tw`gap-2`}>
      {title !== undefined && <SectionTitle title={title} />}
      <Card style={tw`gap-0 py-0`}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && tw`border-t border-line`}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="label" color="secondary" style={tw`px-1`}>
      {title}
    </Text>
  );
}
