import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { i18n } from '../i18n';
import { tw } from '../theme/tw';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { PageGradient } from './PageGradient';

interface CrashState {
  hasCrashed: boolean;
}

/** Offers a fresh start of the screens after one throws. The runtime stands outside it. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashState> {
  override state: CrashState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <ScrollView contentContainerStyle={tw`grow justify-center p-5`}>
        <PageGradient />
        <EmptyState
          icon={LifeBuoy}
          tone="amber"
          title={i18n.t('common.crash.title')}
          text={i18n.t('common.crash.text')}
        >
          <Button
            label={i18n.t('common.crash.action')}
            onPress={() => this.setState({ hasCrashed: false })}
          />
        </EmptyState>
      </ScrollView>
    );
  }
}
