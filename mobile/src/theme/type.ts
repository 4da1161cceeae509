import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold'
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular'
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold'
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold'
import type { TextStyle } from 'react-native'
import { colors } from './colors'

export const fontFiles = {
  DMSans: DMSans_700Bold,
  SourceSans: SourceSans3_400Regular,
  SourceSansSemiBold: SourceSans3_600SemiBold,
  SpaceMono: SpaceMono_700Bold,
}

function face(
  fontFamily: keyof typeof fontFiles,
  fontSize: number,
  lineHeight: number,
  color: string = colors.heading,
) {
  return { fontFamily, fontSize, lineHeight, color }
}

export const textStyles = {
  title: face('DMSans', 28, 34),
  heading: face('DMSans', 22, 28),
  subheading: face('DMSans', 18, 24),
  /** A row's name, or a button's. */
  name: face('DMSans', 16, 21),
  label: {
    ...face('DMSans', 11, 15, colors.label),
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  body: face('SourceSans', 16, 22, colors.body),
  detail: face('SourceSans', 14, 19, colors.secondary),
  control: face('SourceSansSemiBold', 14, 19, colors.body),
  figureHero: face('SpaceMono', 34, 42),
  figureLarge: face('SpaceMono', 18, 24),
  figure: face('SpaceMono', 15, 21),
  figureSmall: face('SpaceMono', 13, 19),
} as const satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof textStyles
