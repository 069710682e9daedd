import type { Tone } from '@/constants/theme';
import type { IconName } from '@/types/icons';
import type { Payout } from '@/types/models';

export const PAYOUT_APPEARANCE = {
  pending: { label: 'Pending', tone: 'warning', icon: 'time' },
  paid: { label: 'Paid', tone: 'success', icon: 'checkmark-circle' },
} as const satisfies Record<Payout['state'], { label: string; tone: Tone; icon: IconName }>;
