import type { Haptics } from '@/services/haptics';

export interface FakeHaptics extends Haptics {
  playedEffects: ('success' | 'warning')[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: FakeHaptics['playedEffects'] = [];
  return {
    playedEffects,
    playSuccess: () => playedEffects.push('success'),
    playWarning: () => playedEffects.push('warning'),
  };
}
