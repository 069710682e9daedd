import type { ComponentProps, ReactElement, ReactNode } from 'react';

import type { Tone } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { IconName } from '@/types/icons';

import { Badge } from './Badge';
import { Button } from './Button';
import { Card } from './Card';
import { SummaryRow } from './SummaryRow';

interface NoticeCardProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  badgeLabel?: string;
  action?: ComponentProps<typeof Button>;
  children?: ReactNode;
}

export function NoticeCard({
  icon,
  title,
  message,
  tone = 'warning',
  badgeLabel,
  action,
  children,
}: NoticeCardProps): ReactElement {
  const isNarrow = useIsNarrowWindow();

  return (
    <Card tone={tone}>
      <SummaryRow
        icon={isNarrow && badgeLabel ? undefined : icon}
        tone={tone}
        title={title}
        subtitle={message}
        trailing={badgeLabel ? <Badge label={badgeLabel} tone={tone} /> : null}
      />
      {children}
      {action && (
        <Button isCompact variant={tone === 'warning' ? 'warning' : 'primary'} {...action} />
      )}
    </Card>
  );
}
