import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import { getCatalogue } from '../services/catalogueService';

export function useCatalogue() {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['catalogue'],
    queryFn: () => getCatalogue(api),
    meta: { persist: true },
  });
}
