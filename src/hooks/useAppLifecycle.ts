import { useEffect } from 'react';

import { MS_PER_MINUTE } from '@/domain/dates';
import { useAppDispatch } from '@/store/hooks';
import { requestSync } from '@/store/sync';
import { refreshToday } from '@/store/todaySlice';

import { useOnForeground } from './useOnForeground';
import { useServices } from './useServices';

/** Keeps today's date current, and syncs on returning to the foreground. */
export function useAppLifecycle(): void {
  const { clock } = useServices();
  const dispatch = useAppDispatch();

  // A check on every minute catches midnight, also in a time zone entered with the app open.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function checkDate() {
      dispatch(refreshToday());
      timer = setTimeout(checkDate, MS_PER_MINUTE - (clock.now().getTime() % MS_PER_MINUTE));
    }
    checkDate();
    return () => clearTimeout(timer);
  }, [clock, dispatch]);

  useOnForeground(() => {
    dispatch(refreshToday());
    dispatch(requestSync());
  });
}
