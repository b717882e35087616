@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../src/assets/fonts/BricolageGrotesque-Regular.ttf');
}

@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../src/assets/fonts/BricolageGrotesque-SemiBold.ttf');
}

@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../src/assets/fonts/BricolageGrotesque-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

/* A phone draws no permanent scroll bar and no focus outline around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* The transform makes the body the containing block of sheets and dialogs. */
@media (min-width: 900px) {
  html {
    background: #8890a0;
  }

  body {
    width: 390px;
    margin: auto;
    overflow: hidden;
    transform: translateZ(0);
  }
}

dialog {
  border: 0;
  border-radius: 16px;
  color-scheme: light dark;
}

dialog form {
  display: grid;
  gap: 12px;
}

dialog input,
dialog button {
  min-height: 44px;
  font: 16px system-ui;
}
