@font-face {
  font-family: Inter-Regular;
  src: url('../../mobile/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../mobile/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../mobile/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../mobile/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}

:root {
  --brand: #f24f48;
  --brand-strong: #d63a33;
  --brand-text: #c23b35;
  --brand-tint: #fde9e8;
  --text: #171717;
  --text-secondary: #6b6b6b;
  --surface: #f5f5f5;
  --border: #e5e5e5;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: Inter-Regular, sans-serif;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* An iframe's env(safe-area-inset-*) values are 0 and cannot be set. This gives the phone frame's
   insets to the element from which SafeAreaProvider measures them. */
body.framed > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

body.framed * {
  scrollbar-width: none;
}

/* A phone detaches an inactive tab. A browser only moves it back, where the keyboard could still reach it. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
