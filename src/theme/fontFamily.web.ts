// The faces are declared in web/fonts.css.
export const FONT_FAMILY = {
  regular: 'Inter_400Regular, system-ui, sans-serif',
  semiBold: 'Inter_600SemiBold, system-ui, sans-serif',
  bold: 'Inter_700Bold, system-ui, sans-serif',
};
