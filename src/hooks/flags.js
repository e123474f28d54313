import { useMutation, useQueryClient } from '@tanstack/react-query';

import { flagReport } from '../api/flags';
import { invalidateVenue } from '../offline/queryCache';

export function useFlagReport() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ report, reason }) => flagReport(report.id, reason),
    onSuccess: (_, { report }) => invalidateVenue(queryClient, report.venueId),
  });
}
