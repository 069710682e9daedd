import type { ReactElement } from 'react';

import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { CustomerRating } from '@/components/invoices/CustomerRating';
import { EarnedAmountCard } from '@/components/invoices/EarnedAmountCard';
import { InvoiceCharges } from '@/components/invoices/InvoiceCharges';
import { InvoiceJobCard } from '@/components/invoices/InvoiceJobCard';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useInvoice } from '@/hooks/invoices/useInvoice';
import { useShareInvoice } from '@/hooks/invoices/useShareInvoice';
import { useJob } from '@/hooks/jobs/useJob';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { queryKeys } from '@/services/queries/queryKeys';
import type { ScreenProps } from '@/types/navigation';

export function InvoiceScreen({ navigation, route }: ScreenProps<'Invoice'>): ReactElement {
  const { jobId } = route.params;
  const invoiceQuery = useInvoice(jobId);
  const jobQuery = useJob(jobId);
  const shareMutation = useShareInvoice();
  const refetchInvoices = useRefetchOnFocus(queryKeys.invoices);
  const refetchJobs = useRefetchOnFocus(queryKeys.jobs);

  const invoice = invoiceQuery.data;
  const job = jobQuery.data;
  const isLoaded = invoice !== undefined && job !== undefined;
  const { error, isFetching } = invoice === undefined ? invoiceQuery : jobQuery;

  function refetchQueries(): Promise<unknown> {
    return Promise.all([refetchInvoices(), refetchJobs()]);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Invoice"
          subtitle={invoice?.number}
          onClose={navigation.goBack}
          trailing={
            <IconButton
              variant="header"
              icon="chatbubble-outline"
              label="Chat"
              badgeCount={job?.unreadMessageCount}
              onPress={() => navigation.navigate('Chat', { jobId })}
            />
          }
        />
      }
      banner={<ConnectionBanner />}
      onRefresh={refetchQueries}
      footer={
        isLoaded && (
          <Button
            label="Share PDF"
            icon="share-outline"
            isLoading={shareMutation.isPending}
            onPress={() => shareMutation.mutate({ invoice, job })}
          />
        )
      }
    >
      {isLoaded ? (
        <>
          <EarnedAmountCard invoice={invoice} />
          <InvoiceJobCard invoice={invoice} job={job} />
          <InvoiceCharges invoice={invoice} job={job} />
          <CustomerRating rating={job.rating} />
        </>
      ) : (
        <QueryFallback query={{ error, isFetching, refetch: refetchQueries }} />
      )}
    </Screen>
  );
}
