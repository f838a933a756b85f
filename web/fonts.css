@font-face {
  font-family: Inter_400Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter_600SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter_700Bold;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
