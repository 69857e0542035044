@font-face {
  font-family: IBMPlexSansArabic-Regular;
  src: url('../../assets/fonts/IBMPlexSansArabic-Regular.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-Medium;
  src: url('../../assets/fonts/IBMPlexSansArabic-Medium.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-SemiBold;
  src: url('../../assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-Bold;
  src: url('../../assets/fonts/IBMPlexSansArabic-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
