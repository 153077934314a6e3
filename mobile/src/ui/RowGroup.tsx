import { Children, isValidElement, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { colors, commonStyles } from './theme'

/** One card that separates its children with hairlines. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={commonStyles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separator}>
            {row}
          </View>
        ))}
    </View>
  )
}

const styles = StyleSheet.create({
  separator: { borderTopWidth: 1, borderTopColor: colors.cardBorder }
})
