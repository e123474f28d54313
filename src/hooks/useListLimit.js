import { useNavigation } from '@react-navigation/native';

import {
  countCustomLists,
  FREE_CUSTOM_LIST_LIMIT,
  MAX_CUSTOM_LISTS,
} from '../stores/listOperations';

import { useLists } from './lists';
import { useIsSupporter } from './supporter';

export function useListLimit() {
  const navigation = useNavigation();
  const isSupporter = useIsSupporter();
  const customListCount = countCustomLists(useLists());
  const needsSupporter = !isSupporter && customListCount >= FREE_CUSTOM_LIST_LIMIT;

  return {
    customListCount,
    isAtMaximum: customListCount >= MAX_CUSTOM_LISTS,
    /** Runs `action` if the account may have another list, and otherwise opens the offer. */
    requireFreeSlot(action) {
      if (needsSupporter) navigation.navigate('Supporter', { reason: 'list_limit' });
      else action();
    },
  };
}
