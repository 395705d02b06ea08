import { useMutation } from '@tanstack/react-query';

import { useTicketStore } from './useStores';
import { useUserQuery } from './useUserQuery';
import { REQUEST_TIMEOUT_MS } from '../config/api';
import { useDependencies } from '../context/DependenciesContext';
import { createAuthorizationHeaders } from '../services/apiClient';
import { getInvoicePdfUrl } from '../services/invoiceService';
import { USER_QUERY_SCOPE } from '../services/queryClient';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';

/** @typedef {import('../services/schema').components['schemas']['Invoice']} Invoice */

/** Keeps every invoice's PDF on the phone, so that it can be shared offline. */
export function useInvoicePdfSync() {
  const runtime = useDependencies();
  const invoices = useTicketStore((state) => state.invoices);

  useUserQuery({
    queryKey: ['invoicePdfSync', invoices.length],
    async queryFn() {
      for (const invoice of invoices) await savePdf(runtime, invoice);
      return invoices.length;
    },
  });
}

/** A mutation that opens the system's share sheet with an invoice's PDF. */
export function useShareInvoicePdf() {
  const runtime = useDependencies();
  return useMutation({
    mutationFn: async (invoice) => runtime.invoiceFiles.sharePdf(await savePdf(runtime, invoice)),
  });
}

/**
 * Resolves to the PDF's file name. Going through the query client joins a download in progress.
 *
 * @param {Invoice} invoice
 */
function savePdf(runtime, invoice) {
  const fileName = `Kinme-${invoice.number}.pdf`;
  return runtime.queryClient.fetchQuery({
    queryKey: [USER_QUERY_SCOPE, invoice.userId, 'invoicePdf', invoice.id],
    async queryFn() {
      if (!(await runtime.invoiceFiles.hasPdf(fileName)))
        await downloadPdf(runtime, invoice, fileName);
      return fileName;
    },
  });
}

async function downloadPdf({ api, invoiceFiles, stores }, invoice, fileName) {
  const headers = createAuthorizationHeaders(stores.session.getState().token);
  const download = invoiceFiles
    .downloadPdf(fileName, getInvoicePdfUrl(api, invoice.id), headers)
    .then(async () => {
      const hasSignedOut = stores.session.getState().user?.id !== invoice.userId;
      if (hasSignedOut) await invoiceFiles.deleteAll();
    });
  await rejectAfterTimeout(download, REQUEST_TIMEOUT_MS);
}
