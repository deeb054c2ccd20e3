import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../hooks/use-session';
import { useSpaceName } from '../hooks/use-teams';
import { useWindowShape } from '../hooks/use-window-shape';
import { tw } from '../theme/tw';
import { PageHeader } from './Header';
import { Segments } from './Segments';

interface ContextHeaderProps {
  title: string;
  /** Helps someone who has no space to one. Without it, they get no switch. */
  onNoSpace?(): void;
  /** Buttons at the header's end. */
  children?: ReactNode;
}

/** A tab's title, with the switch between My Caps and the current space. */
export function ContextHeader({ title, onNoSpace, children }: ContextHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useWindowShape();
  const { place, setPlace } = useSession(({ place, setPlace }) => ({ place, setPlace }));
  const spaceName = useSpaceName(place.spaceId);

  function show(side: 'mine' | 'space'): void {
    if (side === 'space' && !place.spaceId) onNoSpace?.();
    else setPlace({ showsMyCaps: side === 'mine' });
  }

  const contextSwitch = (place.spaceId !== null || onNoSpace) && (
    <Segments
      options={[
        { value: 'mine', label: t('common.myCaps') },
        { value: 'space', label: place.spaceId ? spaceName : t('library.noSpace') },
      ]}
      value={place.showsMyCaps ? 'mine' : 'space'}
      onChange={show}
      style={isWide ? tw`w-72 shrink` : tw`mx-5 mb-3`}
    />
  );

  return (
    <>
      <PageHeader title={title}>
        {isWide && contextSwitch}
        {children}
      </PageHeader>
      {!isWide && contextSwitch}
    </>
  );
}
