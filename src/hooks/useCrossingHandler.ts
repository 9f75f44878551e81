import type { CrossingDirection } from '@/domain/records/crossing';

import { createRequiredContext } from './createRequiredContext';

export const [CrossingHandlerContext, useCrossingHandler] =
  createRequiredContext<(direction: CrossingDirection) => void>('CrossingHandlerContext');
