import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { CrossingDirection } from '@/domain/records/crossing';
import { useAppDispatch } from '@/store/hooks';
import { attachLocation } from '@/store/trips/attachLocation';
import { recordCrossing, undoCrossings, type TapResult } from '@/store/trips/recordCrossing';

import { useFormatter } from './useFormatter';
import { useServices } from './useServices';
import { useToast } from './useToast';

const UNDO_WINDOW_MS = 10_000;

type RecordedTap = Extract<TapResult, { kind: 'RECORDED' }>;

/** Returns the handler of a tap at the border, with its haptic, toasts, Undo and location. */
export function useRecordCrossing(): (direction: CrossingDirection) => void {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { clock, haptics } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const undoableTap = useRef<RecordedTap | null>(null);

  async function undoTap(tap: RecordedTap) {
    undoableTap.current = null;
    const isStored = await dispatch(undoCrossings(tap.crossings));
    showToast({ message: isStored ? t('tap.undone') : t('storage.writeFailed') });
  }

  /** Every message within the Undo window offers Undo, so a later one doesn't take it away. */
  function showTapToast(message: string, undoLabel: string = t('common.undo')) {
    const tap = undoableTap.current;
    const expiresInMs = tap ? tap.tappedAt.getTime() + UNDO_WINDOW_MS - clock.now().getTime() : 0;
    const action =
      tap && expiresInMs > 0
        ? { label: undoLabel, onPress: () => void undoTap(tap), expiresInMs }
        : undefined;
    showToast({ message, action, durationMs: UNDO_WINDOW_MS });
  }

  async function confirmTap(tap: RecordedTap, direction: CrossingDirection) {
    const whenLocated = dispatch(attachLocation(tap.crossings));
    if (!(await tap.whenStored)) {
      haptics.playWarning();
      showTapToast(t('storage.writeFailed'));
      return;
    }
    haptics.playSuccess();
    showTapToast(t(`tap.saved.${direction}`, { time: formatTime(tap.occurredAt) }));
    if ((await whenLocated) === 'UNAVAILABLE') showTapToast(t('tap.savedWithoutLocation'));
  }

  return (direction) => {
    const result = dispatch(recordCrossing(direction));
    if (result.kind === 'RECORDED') {
      undoableTap.current = result;
      void confirmTap(result, direction);
      return;
    }
    haptics.playWarning();
    showTapToast(
      result.kind === 'DOUBLE_TAP'
        ? t('tap.doubleTap', { count: Math.ceil(result.waitMs / 1000) })
        : t(`tap.wrongDirection.${direction}`),
      // A plain "Undo" would seem to apply to the ignored tap.
      t('tap.undoFirstTap'),
    );
  };
}
