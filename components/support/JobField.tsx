import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { PressableScale } from '@/components/ui/PressableScale';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useJobChoices } from '@/hooks/support/useJobChoices';
import type { TicketFieldProps } from '@/hooks/support/useTicketForm';
import { formatDayAndTime } from '@/utils/dateFormats';
import { formatJobSummary, formatJobTitle, type JobSummary } from '@/utils/tickets';

const NO_JOB_LABEL = 'Not about a job';

interface JobOptionProps {
  job: JobSummary | null;
  isSelected: boolean;
  onPress: () => void;
}

function JobOption({ job, isSelected, onPress }: JobOptionProps): ReactElement {
  return (
    <PressableScale role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
      <SummaryRow
        icon={job?.icon ?? 'remove'}
        title={job ? formatJobTitle(job) : NO_JOB_LABEL}
        subtitle={job ? formatDayAndTime(job.scheduledAt) : undefined}
        trailing={isSelected && <Icon name="checkmark" color="primary" />}
      />
    </PressableScale>
  );
}

export function JobField({ control, disabled }: TicketFieldProps): ReactElement {
  const { field } = useController({ control, name: 'jobId' });
  const { query, selectedJob } = useJobChoices(field.value);
  const [isChoosing, setIsChoosing] = useState(false);
  const fallbackText = field.value === null ? NO_JOB_LABEL : 'Linked job';
  const valueText = selectedJob ? formatJobSummary(selectedJob) : fallbackText;

  function selectJob(jobId: string | null): void {
    field.onChange(jobId);
    setIsChoosing(false);
  }

  return (
    <>
      <SectionHeader title="Job" trailingText="Optional" />
      <PressableScale
        aria-label={`Job: ${valueText}`}
        disabled={disabled}
        onPress={() => setIsChoosing(true)}
        style={styles.field}
      >
        {selectedJob && <Icon name={selectedJob.icon} color="primary" />}
        <AppText color={field.value === null ? 'secondary' : 'default'} style={styles.value}>
          {valueText}
        </AppText>
        <Icon name="chevron-down" color="secondary" />
      </PressableScale>
      <BottomSheet isVisible={isChoosing} title="Choose a job" onClose={() => setIsChoosing(false)}>
        <ListGroup>
          <JobOption job={null} isSelected={field.value === null} onPress={() => selectJob(null)} />
          {query.data?.map((job) => (
            <JobOption
              key={job.id}
              job={job}
              isSelected={field.value === job.id}
              onPress={() => selectJob(job.id)}
            />
          ))}
        </ListGroup>
        {query.data === undefined && <QueryFallback query={query} />}
        {query.hasNextPage && (
          <Button
            variant="text"
            label="Show older jobs"
            isLoading={query.isFetching}
            onPress={() => void query.fetchNextPage()}
          />
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.card,
  },
  value: { flex: 1 },
  option: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
