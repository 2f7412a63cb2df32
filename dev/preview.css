@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../src/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws no scroll bar that takes up width. */
* {
  scrollbar-width: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* In a desktop window, the app and its modals keep the width of a phone. */
@media (min-width: 600px) {
  html {
    background: #d9dce3;
  }

  body {
    width: 390px;
    margin: 0 auto;
    transform: translateZ(0);
  }
}
