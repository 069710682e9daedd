import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { formatDate, formatDayAndTime } from '@/utils/dateFormats';
import { formatMoney } from '@/utils/money';
import type { PayoutRow } from '@/utils/payoutRows';
import { formatCount } from '@/utils/text';

import { PAYOUT_APPEARANCE } from './payoutAppearance';

export function PayoutListRow({ row }: { row: PayoutRow }): ReactElement {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowWindow();
  const { state, paidAt, invoices, amount, currency } = row.payout;

  if (row.type === 'invoice') {
    const { number, issuedAt, subtotal, jobId } = row.invoice;
    return (
      <ListRow
        title={number}
        subtitle={formatDayAndTime(issuedAt)}
        trailing={<AppText>{formatMoney(subtotal, currency)}</AppText>}
        onPress={() => navigation.navigate('Invoice', { jobId })}
      />
    );
  }

  const { icon, tone } = PAYOUT_APPEARANCE[state];
  return (
    <ListRow
      icon={isNarrow ? undefined : icon}
      tone={tone}
      title={paidAt === null ? 'Next payout' : `Paid ${formatDate(paidAt, 'fullDate')}`}
      subtitle={formatCount(invoices.length, 'invoice')}
      trailing={
        <AppText variant="heading" color={tone}>
          {formatMoney(amount, currency)}
        </AppText>
      }
    />
  );
}
