@font-face {
  font-family: JakartaMedium;
  font-weight: 500;
  src: url('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf');
}

@font-face {
  font-family: JakartaBold;
  font-weight: 700;
  src: url('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf');
}

body {
  margin: 0;
}

#map {
  position: fixed;
  inset: 0;
  overflow: hidden;
  -webkit-tap-highlight-color: transparent;
  -webkit-user-select: none;
  user-select: none;
}

#map canvas {
  position: absolute;
  outline: none;
  touch-action: none;
}
