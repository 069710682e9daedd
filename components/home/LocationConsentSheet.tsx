import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';

import { LocationReasons } from './LocationReasons';

interface LocationConsentSheetProps {
  isVisible: boolean;
  onContinue: () => void;
  onClose: () => void;
}

/** Explains background use before the system's permission prompt. */
export function LocationConsentSheet({
  onContinue,
  ...sheetProps
}: LocationConsentSheetProps): ReactElement {
  return (
    <BottomSheet
      {...sheetProps}
      title="Share your location"
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <LocationReasons />
    </BottomSheet>
  );
}
