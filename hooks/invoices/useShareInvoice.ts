import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useAppRuntime';
import { showErrorToast } from '@/stores/toastStore';
import type { InvoicedJob } from '@/utils/invoiceDetails';
import { renderInvoiceHtml } from '@/utils/invoiceHtml';

export function useShareInvoice(): UseMutationResult<void, Error, InvoicedJob> {
  const { fileSharing, crashReporter } = useServices();
  return useMutation({
    mutationFn: (invoicedJob) =>
      fileSharing.sharePdf({
        fileName: `${invoicedJob.invoice.number}.pdf`,
        html: renderInvoiceHtml(invoicedJob),
      }),
    onError(error) {
      crashReporter.reportError(error);
      showErrorToast(error);
    },
  });
}
