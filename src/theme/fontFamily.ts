import { Platform } from 'react-native';

/** iOS finds a font by its PostScript name, Android by its file name. Neither needs a `fontWeight`. */
export const FONT_FAMILY =
  Platform.OS === 'ios'
    ? {
        regular: 'Inter-Regular',
        semiBold: 'Inter-SemiBold',
        bold: 'Inter-Bold',
      }
    : {
        regular: 'Inter_400Regular',
        semiBold: 'Inter_600SemiBold',
        bold: 'Inter_700Bold',
      };
