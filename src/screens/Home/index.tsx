import { OverlapNotice } from '@/components/OverlapNotice';
import { Screen } from '@/components/Screen';
import { WaitNotice } from '@/components/WaitNotice';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

import { CrossingButton } from './CrossingButton';
import { EstimateTiles } from './EstimateTiles';
import { GuidanceLink } from './GuidanceLink';
import { HomeHeader } from './HomeHeader';
import { PastTripsPrompt } from './PastTripsPrompt';
import { ProgressCard } from './ProgressCard';
import { RecentTravel } from './RecentTravel';
import { StorageNotices } from './StorageNotices';

export function HomeScreen() {
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  // With little space, only the button is pinned, which leaves room for the count.
  const isLinkPinned = !isLargeText && !isShortScreen;

  return (
    <Screen
      header={<HomeHeader />}
      footer={
        <>
          <CrossingButton />
          {isLinkPinned && <GuidanceLink />}
        </>
      }
    >
      <StorageNotices />
      <OverlapNotice />
      <ProgressCard />
      <PastTripsPrompt />
      <EstimateTiles />
      <WaitNotice />
      <RecentTravel />
      {!isLinkPinned && <GuidanceLink />}
    </Screen>
  );
}
