@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('../../../app/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 500 700;
  font-display: swap;
  src: url('../../../app/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
}
