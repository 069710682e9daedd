import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DetailRow } from '@/components/ui/DetailRow';
import { FieldError } from '@/components/ui/FieldError';
import { useExportEarnings } from '@/hooks/earnings/useExportEarnings';
import { getErrorMessage } from '@/services/api/errorMessages';
import { formatDate } from '@/utils/dateFormats';
import { EXPORT_RANGE_KEYS, getExportRanges, type ExportRangeKey } from '@/utils/earningsExport';
import type { Period } from '@/utils/earningsPeriods';

interface ExportSheetProps {
  period: Period;
  today: Date;
  onClose: () => void;
}

/** Mount it to open it, so that each export starts from the shown period with no error. */
export function ExportSheet({ period, today, onClose }: ExportSheetProps): ReactElement {
  const [selectedKey, setSelectedKey] = useState<ExportRangeKey>('shownPeriod');
  const { mutate: exportEarnings, isPending, error } = useExportEarnings();
  const ranges = getExportRanges(period, today);
  const selectedRange = ranges[selectedKey];

  return (
    <BottomSheet
      isVisible
      title="Export for taxes"
      onClose={onClose}
      footer={
        <>
          {error && <FieldError message={getErrorMessage(error, 'export earnings')} />}
          <Button
            label="Share CSV"
            icon="share-outline"
            isLoading={isPending}
            // The sheet closes afterwards, because iOS presents the share sheet from it.
            onPress={() => exportEarnings(selectedRange, { onSuccess: onClose })}
          />
        </>
      }
    >
      <AppText variant="secondary" color="secondary">
        A spreadsheet with one row for each invoice, with its tax and payout.
      </AppText>
      <ChipGroup role="radiogroup" aria-label="Dates to export">
        {EXPORT_RANGE_KEYS.map((key) => (
          <Chip
            key={key}
            role="radio"
            label={ranges[key].label}
            isSelected={key === selectedKey}
            onPress={() => setSelectedKey(key)}
          />
        ))}
      </ChipGroup>
      <Card>
        <DetailRow label="From" value={formatDate(selectedRange.firstDay, 'fullDate')} />
        <DetailRow label="To" value={formatDate(selectedRange.lastDay, 'fullDate')} />
      </Card>
    </BottomSheet>
  );
}
