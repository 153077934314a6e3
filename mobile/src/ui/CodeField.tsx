import type { ReactElement } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { TextField, type TextFieldProps } from './TextField'
import { fonts, fontSizes } from './theme'

/** A field for a room code or a pair code. It has no `maxLength`, which would truncate a paste. */
export function CodeField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      // These keyboards do not compose: Vietnamese Telex would turn "AS" into "Á".
      keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password'}
      maxFontSizeMultiplier={1.1}
      // At the size of a code, the placeholder would look like an entered one.
      style={!!props.value && styles.input}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.mono.postScriptName, fontSize: fontSizes.title, letterSpacing: 2 }
})
