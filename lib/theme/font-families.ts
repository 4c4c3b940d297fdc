/** One family per weight: Android ignores `fontWeight` for a font that is loaded at run time. */
export const FONT_FAMILIES = {
  normal: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
