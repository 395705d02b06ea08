import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import { getOperator } from '../services/operatorService';

export function useOperator() {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['operator'],
    queryFn: () => getOperator(api),
    meta: { persist: true },
  });
}
