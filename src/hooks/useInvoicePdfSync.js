export function useInvoicePdfSync() {}
