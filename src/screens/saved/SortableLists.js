import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { reorderLists } from '../../hooks/lists';
import { useTheme } from '../../theme';
import { showErrorToast } from '../../utils/errors';
import { playSelectionHaptic, playSuccessHaptic } from '../../utils/haptics';
import { getListName } from '../../utils/lists';

import { ListCard } from './ListCard';

const ACTIVE_ITEM_SCALE = 1.02;

const getListId = (list) => list.id;

/** The list cards, which reorder by dragging a handle or by an accessibility action. */
export function SortableLists({ lists, venuesById, scrollRef }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { spacing } = useTheme();
  const isMotionReduced = useReducedMotion();

  async function moveList(fromIndex, toIndex) {
    if (fromIndex === toIndex) return;
    const listIds = lists.map(getListId);
    listIds.splice(toIndex, 0, ...listIds.splice(fromIndex, 1));
    try {
      await reorderLists(listIds);
    } catch (error) {
      showErrorToast(error);
      return;
    }
    playSuccessHaptic();
    const name = getListName(lists[fromIndex], t);
    AccessibilityInfo.announceForAccessibility(
      t('saved.moved', { name, position: toIndex + 1, total: lists.length }),
    );
  }

  const renderItem = ({ item, index }) => (
    <ListCard
      list={item}
      index={index}
      listCount={lists.length}
      venuesById={venuesById}
      onMove={(toIndex) => moveList(index, toIndex)}
      onPress={() => navigation.navigate('ListDetail', { listId: item.id })}
    />
  );

  return (
    <Sortable.Grid
      customHandle
      data={lists}
      keyExtractor={getListId}
      renderItem={renderItem}
      rowGap={spacing.ms}
      scrollableRef={scrollRef}
      overDrag="vertical"
      dragActivationDelay={0}
      // By default, a finger that moves 5 points before the first frame cancels the drag.
      dragActivationFailOffset={Infinity}
      enableActiveItemSnap={false}
      activeItemScale={isMotionReduced ? 1 : ACTIVE_ITEM_SCALE}
      inactiveItemOpacity={1}
      onDragStart={playSelectionHaptic}
      onDragEnd={({ fromIndex, toIndex }) => moveList(fromIndex, toIndex)}
    />
  );
}
