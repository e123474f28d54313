import { useQuery } from '@tanstack/react-query';

import { fetchAbout } from '../api/about';
import { PERSIST_LATEST } from '../offline/cachePolicy';

export function useAbout() {
  return useQuery({ queryKey: ['about'], queryFn: fetchAbout, ...PERSIST_LATEST });
}
