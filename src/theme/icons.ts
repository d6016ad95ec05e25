import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { AssetStatus } from '../domain/entities';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const STATUS_ICONS = {
  open: { filled: 'circle-outline', outlined: 'circle-outline', plain: 'circle-outline' },
  found: { filled: 'check-circle', outlined: 'check-circle-outline', plain: 'check' },
  not_found: { filled: 'close-circle', outlined: 'close-circle-outline', plain: 'close' },
  not_applicable: { filled: 'minus-circle', outlined: 'minus-circle-outline', plain: 'minus' },
} as const satisfies Record<AssetStatus, Record<string, IconName>>;
