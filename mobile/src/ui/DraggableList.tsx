import { useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture } from 'react-native-gesture-handler'
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list'
import { spacing } from './theme'

interface DraggableListProps<Item> {
  items: Item[]
  /** An item is draggable when it renders a `DragHandle`. */
  renderItem: (item: Item) => ReactElement
  onReorder: (event: ReorderableListReorderEvent) => void
  /** Fills the list while `items` is empty. */
  header: ReactElement
}

export function DraggableList<Item extends { id: string }>({
  items,
  renderItem,
  onReorder,
  header
}: DraggableListProps<Item>): ReactElement {
  // A vertical-only gesture leaves the swipe-back gesture to the navigator.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-10, 10]), [])
  return (
    <ReorderableList
      data={items}
      keyExtractor={item => item.id}
      // The list measures its cells, so the space between them must be inside them.
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
      onReorder={onReorder}
      // @ts-expect-error The list takes a `Gesture.Pan()`, whose type Gesture Handler 3 renamed.
      panGesture={panGesture}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={items.length === 0 && styles.emptyHeader}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  cell: { paddingVertical: spacing.xs },
  emptyHeader: { flexGrow: 1 }
})
