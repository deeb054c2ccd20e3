import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { tw } from '../../theme/tw';
import { RowGroup } from '../Card';
import { Row } from '../Row';
import { useContentStyle } from '../Screen';
import { Spinner } from '../Spinner';

interface NoticeProps {
  title: string;
  text?: string;
  /** Without one, a spinner turns in its place. */
  icon?: LucideIcon;
}

/** Says why a panel is empty. It is one row high, because the video leaves little room. */
export function Notice({ title, text, icon }: NoticeProps): ReactNode {
  const spinner = <Spinner color="purple" style={tw`size-9`} />;
  return (
    <ScrollView contentContainerStyle={useContentStyle()}>
      <RowGroup>
        <Row title={title} subtitle={text} icon={icon} tone="purple" leading={spinner} />
      </RowGroup>
    </ScrollView>
  );
}
