import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { blockUser, fetchBlockedUsers, unblockUser } from '../api/blocks';
import { invalidateVenue } from '../offline/queryCache';

const BLOCKS_KEY = ['blocks'];

export function useBlockedUsers() {
  return useQuery({ queryKey: BLOCKS_KEY, queryFn: fetchBlockedUsers });
}

function useBlockMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      invalidateVenue(queryClient);
      return queryClient.invalidateQueries({ queryKey: BLOCKS_KEY });
    },
  });
}

/** The mutation takes a user id. */
export function useBlockUser() {
  return useBlockMutation(blockUser);
}

/** The mutation takes a user id. */
export function useUnblockUser() {
  return useBlockMutation(unblockUser);
}
