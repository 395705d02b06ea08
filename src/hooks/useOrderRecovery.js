export function useOrderRecovery() {}
