@font-face {
  font-family: Commissioner-Regular;
  src: url('../../app/assets/fonts/Commissioner-Regular.ttf');
}
@font-face {
  font-family: Commissioner-Medium;
  src: url('../../app/assets/fonts/Commissioner-Medium.ttf');
}
@font-face {
  font-family: Commissioner-SemiBold;
  src: url('../../app/assets/fonts/Commissioner-SemiBold.ttf');
}
@font-face {
  font-family: Commissioner-Bold;
  src: url('../../app/assets/fonts/Commissioner-Bold.ttf');
}
@font-face {
  font-family: FontAwesome7Free-Solid;
  src: url('@react-native-vector-icons/fontawesome-free-solid/fonts/fa-solid-900.ttf');
}

html {
  color-scheme: light dark;
  background: light-dark(#e5e5ea, #0d0c12);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* As wide as a large phone, and no wider. */
#root {
  position: relative;
  display: flex;
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
}
